import chunk from 'lodash/chunk.js'
import minBy from 'lodash/minBy.js'
import times from 'lodash/times.js'

import { createBranch, UNIT_SIZE } from '../../habitability/model/network.js'
import { solvePositiveDefinite } from './solve.js'

/** Keeps weights that the labels leave free near zero. */
const WEIGHT_DECAY = 1e-9
const DAMPING = { first: 1e-3, afterGain: 0.3, afterLoss: 4 }
/** New units are tried on this share of the examples, and only the final fit sees all of them. */
const TRIAL_SHARE = 0.15

const isBias = (index) => index % UNIT_SIZE === 0

/** Half the mean squared error, with the weight decay. */
function lossOf(weights, examples) {
  const branch = createBranch(weights)
  let sum = 0
  for (const { features, label } of examples) sum += (branch(...features) - label) ** 2
  const squares = weights.reduce((total, weight) => total + weight * weight, 0)
  return (sum / examples.length + WEIGHT_DECAY * squares) / 2
}

/** Fills `slopes` with the derivative of a branch's cost by each weight. */
function writeSlopes(slopes, weights, features) {
  slopes.fill(0)
  for (let bias = 0; bias < weights.length; bias += UNIT_SIZE) {
    let sum = weights[bias]
    for (let i = 0; i < features.length; i++) sum += weights[bias + 1 + i] * features[i]
    if (sum <= 0) continue
    slopes[bias] = 1
    slopes.set(features, bias + 1)
  }
}

/** The gradient of the loss, and the lower triangle of its Gauss-Newton curvature. */
function shapeOfLoss(weights, examples) {
  const branch = createBranch(weights)
  const size = weights.length
  const gradient = weights.map((weight) => WEIGHT_DECAY * weight)
  const curvature = times(size, () => new Float64Array(size))
  const slopes = new Float64Array(size)
  for (const { features, label } of examples) {
    const output = branch(...features)
    writeSlopes(slopes, weights, features)
    for (let i = 0; i < size; i++) {
      if (slopes[i] === 0) continue
      const share = (output * slopes[i]) / examples.length
      gradient[i] += (label - output) * share
      const row = curvature[i]
      for (let j = 0; j <= i; j++) row[j] += output * share * slopes[j]
    }
  }
  return { gradient, curvature }
}

/** Newton's step, in which no bias rises above 0: one that presses on that bound is held there. */
function stepFrom(weights, { gradient, curvature }, damping) {
  const isHeld = (i) => isBias(i) && weights[i] === 0 && gradient[i] < 0
  const damped = curvature.map((row, i) => row.with(i, isHeld(i) ? Infinity : row[i] + damping))
  const move = solvePositiveDefinite(damped, gradient)
  return weights.map((weight, i) => Math.min(weight - move[i], isBias(i) ? 0 : Infinity))
}

/** Levenberg-Marquardt: Newton's steps, damped more after each one that fails to lower the loss. */
function descend(start, examples, steps) {
  let best = { weights: start, loss: lossOf(start, examples) }
  let shape = shapeOfLoss(start, examples)
  let damping = DAMPING.first
  for (let step = 0; step < steps; step++) {
    const weights = stepFrom(best.weights, shape, damping + WEIGHT_DECAY)
    const loss = lossOf(weights, examples)
    const isGain = loss < best.loss
    damping *= isGain ? DAMPING.afterGain : DAMPING.afterLoss
    if (!isGain) continue
    best = { weights, loss }
    shape = shapeOfLoss(weights, examples)
  }
  return best
}

/** A faint unit that switches on along one feature, short of an example that is scored too high. */
function drawUnit(weights, examples, random) {
  const branch = createBranch(weights)
  const pick = (items) => items[Math.floor(random() * items.length)]
  const { features } = minBy(
    times(20, () => pick(examples)),
    (example) => example.label - branch(...example.features)
  )
  const slot = pick([...features.keys()].filter((each) => features[each] !== 0))
  const unit = features.map((value, each) => (each === slot ? 0.1 * Math.sign(value) : 0))
  return [-0.1 * Math.abs(features[slot] ?? 0) * Math.sqrt(random()), ...unit]
}

/** Adds a unit by halving one and moving the halves apart, which rounds off a corner. */
function splitUnit(weights, random) {
  const units = chunk(weights, UNIT_SIZE)
  const [unit] = units.splice(Math.floor(random() * units.length), 1)
  const half = (shift) => unit.map((weight, i) => (weight / 2) * (isBias(i) ? shift : 1))
  return [...units.flat(), ...half(0.95), ...half(1.05)]
}

/**
 * Fits one branch to examples, `{ features, label }` each, and returns its weights. It grows a unit
 * at a time, keeping the best of several starts for each.
 */
export function fitBranch({ units }, examples, { starts, steps, random }) {
  const trialExamples = examples.slice(0, Math.ceil(TRIAL_SHARE * examples.length))
  let weights = []
  for (let unit = 0; unit < units; unit++) {
    const grown = times(starts, (start) =>
      unit > 0 && start % 2 === 1
        ? splitUnit(weights, random)
        : [...weights, ...drawUnit(weights, trialExamples, random)]
    )
    const trials = grown.map((start) => descend(start, trialExamples, steps))
    weights = minBy(trials, 'loss').weights
  }
  return descend(weights, examples, 3 * steps).weights
}
