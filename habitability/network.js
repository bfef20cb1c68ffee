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
 * One branch's answer, as log-odds. `weights` holds the output's bias and then each unit. A unit
 * gives the square of its sum, or nothing below zero: smooth, and cheap. The sum is written out
 * because Hermes has no compiler to unroll a loop.
 */
export function branchLogit(weights, slots, features) {
  const first = features[slots[0]]
  const isFirstMissing = features[slots[1]]
  const second = features[slots[2]]
  const isSecondMissing = features[slots[3]]
  let logit = weights[0]
  for (let unit = 1, end = weights.length; unit < end; unit += UNIT_SIZE) {
    let sum = weights[unit] + weights[unit + 1] * first + weights[unit + 3] * second
    if (isFirstMissing) sum += weights[unit + 2]
    if (isSecondMissing) sum += weights[unit + 4]
    if (sum > 0) logit += weights[unit + 5] * sum * sum
  }
  return logit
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
    const { weights } = stored[name]
    const slots = slotsOf(shape)
    return () => sigmoid(branchLogit(weights, slots, features))
  })
  return (inputs, factors) => {
    writeFeatures(features, inputs, factors)
    return (inputs.isStarlightRough ? roughZone() : zone()) * climate() * surface() * setting()
  }
}
