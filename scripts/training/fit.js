import { branchLogit, ramp, sigmoid, slotsOf, weightCount } from '../../habitability/network.js'

const BATCH_SIZE = 32
const FIRST_RATE = 0.02
const ADAM = { meanDecay: 0.9, squareDecay: 0.999, epsilon: 1e-8 }

/** Adds one example's share of the cross-entropy gradient. The layout is branchLogit's. */
function addGradient(gradient, weights, slots, { features, label }) {
  const error = sigmoid(branchLogit(weights, slots, features)) - label
  gradient[0] += error
  for (let bias = 1; bias < weights.length; bias += slots.length + 2) {
    const output = bias + slots.length + 1
    let sum = weights[bias]
    for (let i = 0; i < slots.length; i++) sum += weights[bias + 1 + i] * features[slots[i]]
    const activation = ramp(sum)
    const rampSlope = activation / (activation - sum)
    const unitError = error * weights[output] * rampSlope
    gradient[output] += error * activation
    gradient[bias] += unitError
    for (let i = 0; i < slots.length; i++) gradient[bias + 1 + i] += unitError * features[slots[i]]
  }
}

/** Returns a function that moves `weights` one step of Adam down a gradient. */
function createAdam(weights) {
  const { meanDecay, squareDecay, epsilon } = ADAM
  const mean = new Float64Array(weights.length)
  const square = new Float64Array(weights.length)
  let meanBias = 1
  let squareBias = 1
  return (gradient, rate) => {
    meanBias *= meanDecay
    squareBias *= squareDecay
    for (let i = 0; i < weights.length; i++) {
      mean[i] += (1 - meanDecay) * (gradient[i] - mean[i])
      square[i] += (1 - squareDecay) * (gradient[i] * gradient[i] - square[i])
      const scale = Math.sqrt(square[i] / (1 - squareBias)) + epsilon
      weights[i] -= (rate * mean[i]) / (1 - meanBias) / scale
    }
  }
}

/** Fits one branch to examples, `{ features, label }` each, and returns its weights. */
export function fitBranch(branch, examples, { steps, random }) {
  const slots = slotsOf(branch)
  const weights = Float64Array.from({ length: weightCount(branch) }, () => random() - 0.5)
  const gradient = new Float64Array(weights.length)
  const descend = createAdam(weights)
  for (let step = 0; step < steps; step++) {
    gradient.fill(0)
    for (let i = 0; i < BATCH_SIZE; i++) {
      addGradient(gradient, weights, slots, examples[Math.floor(random() * examples.length)])
    }
    const remaining = 1 - step / steps
    descend(gradient, FIRST_RATE * remaining * remaining)
  }
  return Array.from(weights)
}
