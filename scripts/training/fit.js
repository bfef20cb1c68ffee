import minBy from 'lodash/minBy.js'
import times from 'lodash/times.js'

import { createBranch, sigmoid, slotsOf, UNIT_SIZE } from '../../habitability/model/network.js'
import { solvePositiveDefinite } from './solve.js'

/** Keeps weights that the labels leave free near zero. */
const WEIGHT_DECAY = 1e-8
const DAMPING = { first: 0.01, afterGain: 0.5, afterLoss: 4 }
/** Each start is tried on this share of the examples, and only the best goes on to all of them. */
const TRIAL_SHARE = 0.15

const softplus = (x) => Math.max(x, 0) + Math.log1p(Math.exp(-Math.abs(x)))

/** Mean cross-entropy against the soft labels, with the weight decay. */
function lossOf(weights, slots, examples) {
  const logitOf = createBranch(weights, slots)
  let sum = 0
  for (const { features, label } of examples) {
    const logit = logitOf(features)
    sum += softplus(logit) - label * logit
  }
  const squares = weights.reduce((total, weight) => total + weight * weight, 0)
  return sum / examples.length + (WEIGHT_DECAY * squares) / 2
}

/** Fills `slopes` with the derivative of a branch's log-odds by each weight. */
function writeSlopes(slopes, weights, slots, features) {
  slopes.fill(0)
  slopes[0] = 1
  for (let bias = 1; bias < weights.length; bias += UNIT_SIZE) {
    const output = bias + UNIT_SIZE - 1
    let sum = weights[bias]
    for (let i = 0; i < slots.length; i++) sum += weights[bias + 1 + i] * features[slots[i]]
    if (sum <= 0) continue
    slopes[output] = sum * sum
    slopes[bias] = 2 * sum * weights[output]
    for (let i = 0; i < slots.length; i++) slopes[bias + 1 + i] = slopes[bias] * features[slots[i]]
  }
}

/** The gradient of the loss, and the lower triangle of its Gauss-Newton curvature. */
function shapeOfLoss(weights, slots, examples) {
  const logitOf = createBranch(weights, slots)
  const size = weights.length
  const gradient = weights.map((weight) => WEIGHT_DECAY * weight)
  const curvature = times(size, () => new Float64Array(size))
  const slopes = new Float64Array(size)
  for (const { features, label } of examples) {
    const chance = sigmoid(logitOf(features))
    writeSlopes(slopes, weights, slots, features)
    for (let i = 0; i < size; i++) {
      if (slopes[i] === 0) continue
      const share = slopes[i] / examples.length
      gradient[i] += (chance - label) * share
      const bend = chance * (1 - chance) * share
      const row = curvature[i]
      for (let j = 0; j <= i; j++) row[j] += bend * slopes[j]
    }
  }
  return { gradient, curvature }
}

/** Levenberg-Marquardt: Newton's steps, damped more after each one that fails to lower the loss. */
function descend(start, slots, examples, steps) {
  let best = { weights: start, loss: lossOf(start, slots, examples) }
  let shape = shapeOfLoss(start, slots, examples)
  let damping = DAMPING.first
  for (let step = 0; step < steps; step++) {
    const damped = shape.curvature.map((row, i) => row.with(i, row[i] + damping + WEIGHT_DECAY))
    const move = solvePositiveDefinite(damped, shape.gradient)
    const weights = best.weights.map((weight, i) => weight - move[i])
    const loss = lossOf(weights, slots, examples)
    const isGain = loss < best.loss
    damping *= isGain ? DAMPING.afterGain : DAMPING.afterLoss
    if (!isGain) continue
    best = { weights, loss }
    shape = shapeOfLoss(weights, slots, examples)
  }
  return best
}

/** Starts each unit with its bend at one of the examples, so that none begins switched off. */
function drawWeights(units, slots, examples, random) {
  const drawUnit = () => {
    const { features } = examples[Math.floor(random() * examples.length)]
    const weights = slots.map(() => 2 * random() - 1)
    const bias = -weights.reduce((sum, weight, i) => sum + weight * features[slots[i]], 0)
    return [bias, ...weights, 0]
  }
  return Float64Array.from([0, ...times(units, drawUnit).flat()])
}

/** Fits one branch to examples, `{ features, label }` each, and returns its weights. */
export function fitBranch(branch, examples, { starts, steps, random }) {
  const slots = slotsOf(branch)
  const trialExamples = examples.slice(0, Math.ceil(TRIAL_SHARE * examples.length))
  const trials = times(starts, () =>
    descend(drawWeights(branch.units, slots, examples, random), slots, trialExamples, steps)
  )
  return Array.from(descend(minBy(trials, 'loss').weights, slots, examples, steps).weights)
}
