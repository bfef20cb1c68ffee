import { hashText } from '../utils/random.js'
import { computeFactors } from './factors.js'
import { loadNetwork } from './model/network.js'

export const FEWEST_KEY_INPUTS = 2
export const HABITABLE_TOTAL = 60
export const HABITABLE_FACTOR = 0.5
export const MARGINAL_TOTAL = 30

const weightedMean = (inputs, factors) =>
  0.35 * (factors.temperatureScore ?? 0) +
  0.3 * (factors.sizeScore ?? 0) +
  0.2 * (factors.atmosphereScore ?? 0) +
  0.15 * (factors.stellarScore ?? 0)

export function classify(total, { temperatureScore, sizeScore }) {
  const weakest = Math.min(temperatureScore ?? 0, sizeScore ?? 0)
  if (total >= HABITABLE_TOTAL && weakest >= HABITABLE_FACTOR) return 'temperate'
  return total >= MARGINAL_TOTAL && weakest > 0 ? 'marginal' : 'unlikely'
}

/** Scores with the network that `weights` describe, or with the weighted mean if they are unusable. */
export function createScorer(weights) {
  const network = loadNetwork(weights)
  const model = network ?? weightedMean
  const modelVersion = network
    ? `network-${hashText(JSON.stringify(weights)).toString(16)}`
    : 'fallback-weighted-mean'

  function scoreInputs(inputs) {
    const score = computeFactors(inputs)
    const output = inputs.knownKeyInputs < FEWEST_KEY_INPUTS ? null : model(inputs, score)
    score.output = output
    score.total = output === null ? null : Math.round(100 * output)
    score.verdict = output === null ? 'unknown' : classify(score.total, score)
    return score
  }

  return { scoreInputs, modelVersion, isFallback: !network }
}
