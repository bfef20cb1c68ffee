import upperFirst from 'lodash/upperFirst.js'

import { wordInsights } from './insights.js'
import { READING_OF, wordEstimates } from './readings.js'
import { FACTOR_FIELDS } from '../factors.js'
import { HABITABLE_TOTAL } from '../scorer.js'
import { habitableZone, placeInZone, zoneBasis } from '../../planet/zone.js'

function describeBars(details, score, t) {
  return Object.entries(FACTOR_FIELDS).map(([factor, field]) => ({
    factor,
    value: score[field],
    reading:
      score[field] === null
        ? t(`habitability:readings.unknown.${factor}`)
        : upperFirst(READING_OF[factor](details, t)),
  }))
}

function describeZone({ inputs: { starlight, starTeffK } }) {
  if (starlight === null) return null
  const limits = habitableZone(starTeffK)
  return {
    starlight,
    limits,
    place: placeInZone(starlight, starTeffK),
    basis: zoneBasis(starTeffK),
  }
}

/** All that the habitability card says beside the total and the class. `t` is i18next's. */
export function explainScore(details, t) {
  const { score } = details
  return {
    insights: wordInsights(details, t),
    bars: describeBars(details, score, t),
    zone: describeZone(details),
    isHeldBack: score.total >= HABITABLE_TOTAL && score.verdict !== 'temperate',
    estimates: score.total === null ? [] : wordEstimates(details, t),
  }
}
