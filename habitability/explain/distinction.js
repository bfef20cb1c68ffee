import { formatLightYears } from '../../utils/format.js'
import { DAYS_PER_YEAR } from '../../planet/inputs.js'
import { roughly, wordCount } from './quantities.js'

const HOURS_PER_DAY = 24

const below = (value, bound) => value !== null && value < bound
const above = (value, bound) => value !== null && value > bound

/** Each trait and its test, the most striking first. The last ones fit nearly any planet. */
const TRAITS = [
  ['veryNear', ({ planet }) => below(planet.distanceLy, 20)],
  ['twoSuns', ({ planet }) => planet.extra.circumbinary === 1],
  ['shortYear', ({ planet }) => below(planet.orbitalPeriodDays, 1)],
  ['manyPlanets', ({ planet }) => above(planet.numPlanets, 4)],
  ['stretchedOrbit', ({ inputs }) => above(inputs.eccentricity, 0.6) && inputs.eccentricity < 1],
  ['longYear', ({ planet }) => above(planet.orbitalPeriodDays, 100 * DAYS_PER_YEAR)],
  ['near', ({ planet }) => below(planet.distanceLy, 50)],
  ['manyStars', ({ planet }) => above(planet.numStars, 1)],
  ['veryFar', ({ planet }) => above(planet.distanceLy, 10_000)],
  ['year', ({ planet }) => planet.orbitalPeriodDays !== null],
  ['distance', ({ planet }) => planet.distanceLy !== null],
]

function wordPeriod(days, t) {
  if (days < 1) return wordCount('hours', days * HOURS_PER_DAY, t)
  if (days < 2 * DAYS_PER_YEAR) return wordCount('days', days, t)
  return wordCount('years', days / DAYS_PER_YEAR, t)
}

/** A sentence on what sets a planet apart, or null when nothing of the kind is known. */
export function wordDistinction(evidence, t) {
  const [trait] = TRAITS.find(([, applies]) => applies(evidence)) ?? []
  if (!trait) return null
  const { planet, inputs } = evidence
  return t(`habitability:insights.distinction.${trait}`, {
    lightYears: planet.distanceLy && formatLightYears(planet.distanceLy),
    period: planet.orbitalPeriodDays && wordPeriod(planet.orbitalPeriodDays, t),
    swing:
      below(inputs.eccentricity, 1) &&
      roughly((1 + inputs.eccentricity) / (1 - inputs.eccentricity)),
    planets: planet.numPlanets,
    stars: planet.numStars,
  })
}
