import { HABITABLE_FACTOR, HABITABLE_TOTAL } from '../scorer.js'
import { explainParts } from './parts.js'
import { explainFactors, wordEstimates } from './readings.js'

/** Why a total that is high enough is still short of the top class, or null. */
function wordHeldBack({ total, verdict, sizeScore }, t) {
  if (total < HABITABLE_TOTAL || verdict === 'temperate') return null
  const factor = t(`habitability:factors.${sizeScore < HABITABLE_FACTOR ? 'size' : 'temperature'}`)
  return t('habitability:total.heldBack', { factor, needed: 100 * HABITABLE_FACTOR })
}

/**
 * What the card says of a planet's total. `breakdown` is null without a total, and under the
 * fallback, which `fallback` then explains. `t` is i18next's.
 */
export function explainScore(details, t) {
  const { score } = details
  const isScored = score.total !== null
  const breakdown = explainParts(details, t)
  return {
    breakdown,
    bars: explainFactors(details, breakdown?.cost, t),
    fallback: isScored && score.parts === null ? t('habitability:total.fallback') : null,
    heldBack: wordHeldBack(score, t),
    // No estimate could lift a planet that scores nothing.
    estimates: score.total > 0 ? wordEstimates(details, t) : [],
  }
}
