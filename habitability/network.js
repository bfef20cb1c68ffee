import { FEATURE_NAMES, writeFeatures } from './features.js'

const flagged = (...names) => names.flatMap((name) => [name, `${name}Missing`])

/**
 * The classifier is a product of four small networks, each answering one question from the
 * features that bear on it. A giant therefore scores nothing however mild its orbit, and no
 * network has to learn that.
 */
export const BRANCHES = {
  zone: {
    features: [...flagged('starlight'), 'isStarlightRough', 'starTeffK', 'temperatureScore'],
    units: 12,
  },
  climate: { features: flagged('eqTempK'), units: 3 },
  surface: { features: [...flagged('radius'), 'sizeScore'], units: 4 },
  setting: {
    features: flagged('atmosphereScore', 'stellarScore', 'mass', 'eccentricity', 'starAgeGyr'),
    units: 2,
  },
}

// No trained weight comes near this, and below it no sum can overflow.
const LARGEST_WEIGHT = 1000

/** Each hidden unit has a bias, a weight for each feature and an output weight. One bias leads. */
export const weightCount = ({ features, units }) => 1 + units * (features.length + 2)

export const slotsOf = ({ features }) => features.map((name) => FEATURE_NAMES.indexOf(name))

/** A smooth ramp: near 0 below zero and near 2x above. It needs no exponential. */
export const ramp = (x) => x + Math.sqrt(x * x + 1)

export const sigmoid = (logit) => 1 / (1 + Math.exp(-logit))

/** One branch's answer, as log-odds. */
export function branchLogit(weights, slots, features) {
  const weightTotal = weights.length
  const slotTotal = slots.length
  let logit = weights[0]
  let next = 1
  while (next < weightTotal) {
    let sum = weights[next++]
    for (let i = 0; i < slotTotal; i++) sum += weights[next++] * features[slots[i]]
    logit += weights[next++] * ramp(sum)
  }
  return logit
}

const isWeight = (value) => typeof value === 'number' && Math.abs(value) < LARGEST_WEIGHT

function fits(stored, branch) {
  return (
    JSON.stringify(stored?.features) === JSON.stringify(branch.features) &&
    Array.isArray(stored.weights) &&
    stored.weights.length === weightCount(branch) &&
    stored.weights.every(isWeight)
  )
}

/**
 * Turns the content of a weights file into a function from inputs and factors to an output between
 * 0 and 1. Gives null unless the weights are whole and were trained for these features.
 */
export function loadNetwork(stored) {
  const names = Object.keys(BRANCHES)
  if (!names.every((name) => fits(stored?.[name], BRANCHES[name]))) return null

  const weights = names.map((name) => stored[name].weights)
  const slots = names.map((name) => slotsOf(BRANCHES[name]))
  const features = new Float64Array(FEATURE_NAMES.length)
  return (inputs, factors) => {
    writeFeatures(features, inputs, factors)
    let output = 1
    for (let i = 0; i < weights.length; i++) {
      output *= sigmoid(branchLogit(weights[i], slots[i], features))
    }
    return output
  }
}
