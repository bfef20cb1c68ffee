import { computeFactors } from './factors.js'

export const MODEL_VERSION = 'weighted-mean'

export const CLASS_LABELS = {
  temperate: 'Likely temperate',
  marginal: 'Marginal',
  unlikely: 'Unlikely',
  unknown: 'Insufficient data',
}

const weightedMean = (factors) =>
  0.35 * (factors.temperatureScore ?? 0) +
  0.3 * (factors.sizeScore ?? 0) +
  0.2 * (factors.atmosphereScore ?? 0) +
  0.15 * (factors.stellarScore ?? 0)

function classify(total, { temperatureScore, sizeScore }) {
  const weakest = Math.min(temperatureScore ?? 0, sizeScore ?? 0)
  if (total >= 60 && weakest >= 0.5) return 'temperate'
  return total >= 30 && weakest > 0 ? 'marginal' : 'unlikely'
}

/**
 * Scores resolved inputs: the four factors, the unrounded `output`, the `total` from 0 to 100 and
 * the `verdict`, a key of CLASS_LABELS. With too little known, output and total are null.
 */
export function scoreInputs(inputs) {
  const score = computeFactors(inputs)
  const output = inputs.knownKeyInputs < 2 ? null : weightedMean(score)
  score.output = output
  score.total = output === null ? null : Math.round(100 * output)
  score.verdict = output === null ? 'unknown' : classify(score.total, score)
  return score
}
