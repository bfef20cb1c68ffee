import { createScorer } from './scorer.js'
import weights from './model/weights.json' with { type: 'json' }

const scorer = createScorer(weights)

/** Names the weights, and starts with "fallback" when the weights are unusable. */
export const MODEL_VERSION = scorer.modelVersion

export const CLASS_LABELS = {
  temperate: 'Likely temperate',
  marginal: 'Marginal',
  unlikely: 'Unlikely',
  unknown: 'Insufficient data',
}

/** Gives the Score of a Planet, from it, its Inputs and its Portrait. */
export const { scorePlanet } = scorer

/** The same, and quicker for a whole catalogue, but a total of 0 may not have its true `parts`. */
export const { scoreForList } = scorer
