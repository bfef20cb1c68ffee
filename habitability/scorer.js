import { RADIUS } from '../planet/thresholds.js'
import { hashText } from '../utils/random.js'
import { computeFactors } from './factors.js'
import { BLAZING_LIGHT } from './model/features.js'
import { loadNetwork } from './model/network.js'

export const FEWEST_KEY_INPUTS = 2
export const HABITABLE_TOTAL = 60
export const HABITABLE_FACTOR = 0.5
export const MARGINAL_TOTAL = 30

const weightedMean = (factors) =>
  0.35 * (factors.temperatureScore ?? 0) +
  0.3 * (factors.sizeScore ?? 0) +
  0.2 * (factors.atmosphereScore ?? 0) +
  0.15 * (factors.stellarScore ?? 0)

export function classify(total, { temperatureScore, sizeScore }) {
  const weakest = Math.min(temperatureScore ?? 0, sizeScore ?? 0)
  if (total >= HABITABLE_TOTAL && weakest >= HABITABLE_FACTOR) return 'temperate'
  return total >= MARGINAL_TOTAL && weakest > 0 ? 'marginal' : 'unlikely'
}

/**
 * The four factors of factors.js, and these.
 *
 * @typedef {object} Score
 * @property {?{ zone: number, surface: number, setting: number }} parts Each from 0 to 1. Their
 *   product is the output. Null without a total, and under the fallback.
 * @property {?number} output From 0 to 1, unrounded. Null where too little is known.
 * @property {?number} total From 0 to 100. Null likewise.
 * @property {'temperate' | 'marginal' | 'unlikely' | 'unknown'} verdict
 */

/** Scores with a function that gives the parts, or with the weighted mean where that is null. */
export const scorerWith = (partsOf) => (planet, inputs, portrait) => {
  const score = computeFactors(inputs)
  const isScored = inputs.knownKeyInputs >= FEWEST_KEY_INPUTS
  const parts = isScored && partsOf ? partsOf(planet, inputs, portrait, score) : null
  const product = parts && parts.zone * parts.surface * parts.setting
  score.parts = parts
  score.output = isScored ? (product ?? weightedMean(score)) : null
  score.total = isScored ? Math.round(100 * score.output) : null
  score.verdict = isScored ? classify(score.total, score) : 'unknown'
  return score
}

const NO_CHANCE = { zone: 0, surface: 0, setting: 0 }

/** Most planets are blazing or giants, and the network gives every one of those a total of 0. */
const skippingHopeless = (network) => (planet, inputs, portrait, factors) =>
  inputs.starlight > BLAZING_LIGHT || inputs.radius > RADIUS.giant
    ? NO_CHANCE
    : network(planet, inputs, portrait, factors)

/** Scores with the network that `weights` describe, or with the weighted mean if they are unusable. */
export function createScorer(weights) {
  const network = loadNetwork(weights)
  const modelVersion = network
    ? `network-${hashText(JSON.stringify(weights)).toString(16)}`
    : 'fallback-weighted-mean'
  return {
    scorePlanet: scorerWith(network),
    scoreForList: scorerWith(network && skippingHopeless(network)),
    modelVersion,
    isFallback: !network,
  }
}
