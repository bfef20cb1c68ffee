import lowerFirst from 'lodash/lowerFirst.js'
import upperFirst from 'lodash/upperFirst.js'

import { isLimit } from '../../planet/marks.js'
import { hasDeadStar, hasGround } from '../../planet/portrait.js'
import { FACTOR_FIELDS, RADIUS_RANGE } from '../factors.js'
import { airDrawback, sideOfZone, starDrawback } from './drawbacks.js'

// Each gives a remark only where the bar alone would mislead, or else null.

function temperatureReading({ inputs, portrait, score: { temperatureScore, total } }, t) {
  const side = sideOfZone(portrait)
  const say = (key) => t(`habitability:readings.temperature.${key}`)
  if (side === 'doubtful' || side === 'glowing') return say(side)
  if (temperatureScore === null) return null
  if (total === null && !inputs.hasWarmth) return say('workedOut')
  if (portrait.isInZone) return temperatureScore < 1 ? say('inZone') : null
  return temperatureScore > 0 ? say(side) : null
}

function sizeReading({ inputs, portrait, score: { sizeScore } }, t) {
  const say = (key) => t(`habitability:readings.size.${key}`)
  if (sizeScore === null) return null
  if (portrait.makeUp === 'doubtful') return say('doubtful')
  if (!inputs.hasSize) return say('limit')
  return sizeScore > 0 && portrait.makeUp === 'light' ? say('light') : null
}

function atmosphereReading(details, t) {
  const drawback = airDrawback(details)
  if (drawback === 'airUnknown') return null
  if (drawback) return upperFirst(t(`habitability:reasons.setting.${drawback}`))
  return t(`habitability:readings.atmosphere.${hasGround(details.portrait) ? 'full' : 'gassy'}`)
}

function starReading(details, t) {
  const { portrait } = details
  const drawback = starDrawback(details)
  if (drawback === 'starUnknown') return null
  if (hasDeadStar(portrait) || portrait.star === 'giant' || portrait.star === 'subgiant') {
    return t('habitability:readings.star.odd', { star: t(`portrait:stars.${portrait.star}`) })
  }
  return drawback && upperFirst(t(`habitability:reasons.setting.${drawback}`))
}

const READING_OF = {
  temperature: temperatureReading,
  size: sizeReading,
  atmosphere: atmosphereReading,
  star: starReading,
}

/**
 * The four bars. `percent` is null for a factor that cannot be computed. A reading is left out where
 * the sentence `alreadySaid` holds it.
 */
export function explainFactors(details, alreadySaid, t) {
  return Object.entries(FACTOR_FIELDS).map(([factor, field]) => {
    const value = details.score[field]
    const reading = READING_OF[factor](details, t)
    return {
      factor,
      label: t(`habitability:factors.${factor}`),
      // Rounded down, so that a factor just short of the habitable rule never reads as meeting it.
      percent: value === null ? null : Math.floor(Math.round(1000 * value) / 10),
      reading: reading && !alreadySaid?.includes(lowerFirst(reading)) ? reading : null,
      meaning: t(`terms:factors.${factor}`),
    }
  })
}

/** A sentence for each estimate that a score rests on. */
export function wordEstimates({ inputs, figures: { starlight, radius, mass } }, t) {
  // Above this radius the atmosphere factor is zero whatever the mass.
  const doesMassCount = inputs.radius !== null && inputs.radius <= RADIUS_RANGE.ceiling
  const estimateOf = (name, figure) => {
    if (figure?.mark === null) return null
    if (figure?.mark === 'minimum') return 'minimumMass'
    return isLimit(figure?.mark) ? `${name}Limit` : name
  }
  return [
    starlight?.mark && (inputs.isStarlightFromTemperature ? 'lightByTemperature' : 'lightByOrbit'),
    inputs.radius !== null && estimateOf('radius', radius),
    doesMassCount && estimateOf('mass', mass),
  ]
    .filter(Boolean)
    .map((estimate) => t(`habitability:estimates.${estimate}`))
}
