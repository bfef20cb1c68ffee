import { createScorer } from './scorer.js'
import weights from './model/weights.json' with { type: 'json' }

const scorer = createScorer(weights)

/** Names the weights, and starts with "fallback" when the weights are unusable. */
export const MODEL_VERSION = scorer.modelVersion
export const IS_FALLBACK = scorer.isFallback

export const CLASS_LABELS = {
  temperate: 'Likely temperate',
  marginal: 'Marginal',
  unlikely: 'Unlikely',
  unknown: 'Insufficient data',
}

/**
 * Scores resolved inputs: the four factors, the unrounded `output`, the `total` from 0 to 100 and
 * the `verdict`, a key of CLASS_LABELS. With too little known, output and total are null.
 */
export const { scoreInputs } = scorer
