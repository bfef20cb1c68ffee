import chunk from 'lodash/chunk.js'
import mapValues from 'lodash/mapValues.js'

import { FEATURE_NAMES, writeFeatures } from './features.js'

/** Each branch reads two values, each with the flag that says it is missing. */
const branch = (first, second, units) => ({
  features: [first, second].flatMap((name) => [name, `${name}Missing`]),
  units,
})

/**
 * The classifier is a product of small networks, each answering one question. A giant therefore
 * scores nothing however mild its orbit, and no network has to learn that.
 */
export const BRANCHES = {
  zone: branch('starlight', 'starTeffK', 10),
  roughZone: branch('starlight', 'starTeffK', 10),
  climate: branch('eqTempK', 'temperatureScore', 6),
  surface: branch('radius', 'sizeScore', 4),
  setting: branch('atmosphereScore', 'stellarScore', 3),
}

/** A unit has a bias, a weight for each of the four features, and an output weight. */
export const UNIT_SIZE = 6

// No trained weight comes near this, and below it no sum can overflow.
const LARGEST_WEIGHT = 1000

export const slotsOf = ({ features }) => features.map((name) => FEATURE_NAMES.indexOf(name))

export const sigmoid = (logit) => 1 / (1 + Math.exp(-logit))

/**
 * One branch, as a function from features to log-odds. `weights` holds the output's bias and then
 * each unit. A unit gives the square of its sum, or nothing below zero: smooth, and cheap. The sum
 * is written out because Hermes has no compiler to unroll a loop.
 */
export function createBranch([outputBias, ...weights], [slotA, flagA, slotB, flagB]) {
  const units = chunk(weights, UNIT_SIZE).map(([bias, a, noA, b, noB, output]) => ({
    bias,
    a,
    noA,
    b,
    noB,
    output,
  }))
  const { length } = units
  return (features) => {
    const a = features[slotA]
    const b = features[slotB]
    const isAMissing = features[flagA] !== 0
    const isBMissing = features[flagB] !== 0
    let logit = outputBias
    for (let i = 0; i < length; i++) {
      const unit = units[i]
      let sum = unit.bias + unit.a * a + unit.b * b
      if (isAMissing) sum += unit.noA
      if (isBMissing) sum += unit.noB
      if (sum > 0) logit += unit.output * sum * sum
    }
    return logit
  }
}

const isWeight = (value) => typeof value === 'number' && Math.abs(value) < LARGEST_WEIGHT

function fits(stored, { features, units }) {
  return (
    JSON.stringify(stored?.features) === JSON.stringify(features) &&
    Array.isArray(stored.weights) &&
    stored.weights.length === 1 + units * UNIT_SIZE &&
    stored.weights.every(isWeight)
  )
}

/**
 * Turns the content of a weights file into a function from inputs and factors to an output between
 * 0 and 1. Gives null unless the weights are whole and were trained for these features.
 */
export function loadNetwork(stored) {
  if (!Object.keys(BRANCHES).every((name) => fits(stored?.[name], BRANCHES[name]))) return null

  const features = new Float64Array(FEATURE_NAMES.length)
  const { zone, roughZone, climate, surface, setting } = mapValues(BRANCHES, (shape, name) => {
    const logitOf = createBranch(stored[name].weights, slotsOf(shape))
    return () => sigmoid(logitOf(features))
  })
  return (inputs, factors) => {
    writeFeatures(features, inputs, factors)
    return (inputs.isStarlightRough ? roughZone() : zone()) * climate() * surface() * setting()
  }
}
