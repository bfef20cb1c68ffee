import {
  ESCAPE_RANGE,
  escapeSpeed,
  LIGHT_RANGE,
  orbitSteadiness,
  plateau,
  RADIUS_RANGE,
  STAR_RANGE,
  TEMPERATURE_RANGE,
} from '../factors.js'
import { temperatureK, temperatureUnder } from '../../planet/inputs.js'
import { HABITABLE_FACTOR } from '../scorer.js'
import { habitableZone, placeInZone } from '../../planet/zone.js'

/** A factor at or above this is spoken of as good, and below it as a drawback. */
export const GOOD = 0.9

// The temperature bar is a rule of thumb for any star, while the total goes by this star's own
// zone. These caps let the words follow the total where a full bar would mislead.
const STRENGTH_AT_EDGE = HABITABLE_FACTOR
const STRENGTH_OUTSIDE = 0.3

const MILD_ENOUGH = 0.75
const MELTS_ROCK_K = 1300
/** Reflection and measurement error explain temperatures that differ by less than this ratio. */
const CONFLICT_RATIO = 1.2

const GAS_GIANT_ABOVE = 6
const SUNLIKE_FROM_K = 5200
const COOLEST_RED_DWARF_K = 2300
/** In Suns. A star that has swollen into a giant has a mild surface, but is no steady host. */
const GIANT_STAR_ABOVE = 3

export function climateOf(kelvin) {
  if (kelvin >= TEMPERATURE_RANGE.ceiling) return 'hot'
  return kelvin <= TEMPERATURE_RANGE.floor ? 'frozen' : 'mild'
}

/** Whether the listed temperature and the starlight disagree by enough to change the story. */
function isInConflict({ inputs: { eqTempK, starlight }, isScoredByTemperature }, bar) {
  if (eqTempK === null || starlight === null) return false
  const litK = temperatureUnder(starlight)
  if (Math.max(eqTempK / litK, litK / eqTempK) < CONFLICT_RATIO) return false
  const climate = climateOf(eqTempK)
  const isHotEitherWay = bar === 0 && starlight >= LIGHT_RANGE.ceiling && climate !== 'frozen'
  if (isHotEitherWay) return false
  return climate !== climateOf(litK) || (isScoredByTemperature && climate === 'mild')
}

function extremeClimate(kelvin) {
  if (kelvin < TEMPERATURE_RANGE.low) return 'frozen'
  return kelvin > MELTS_ROCK_K ? 'molten' : 'hot'
}

function temperatureStanding(evidence, bar) {
  const { inputs, isScoredByTemperature } = evidence
  const outside = (kind) => ({ kind, strength: Math.min(bar, STRENGTH_OUTSIDE) })
  if (isInConflict(evidence, bar)) {
    return outside(climateOf(inputs.eqTempK) === 'hot' ? 'listedHot' : 'conflicting')
  }
  const kelvin = isScoredByTemperature ? inputs.eqTempK : temperatureUnder(inputs.insolation)
  if (bar === 0) return outside(extremeClimate(kelvin))

  const place = placeInZone(inputs.starlight, habitableZone(inputs.starTeffK))
  if (place === 'tooWarm' || place === 'tooCold') return outside(place)
  if (place === 'inZone' && bar >= MILD_ENOUGH) {
    return { kind: place, strength: Math.max(bar, GOOD), isAsset: true }
  }
  const nearerEdge = kelvin < TEMPERATURE_RANGE.high ? 'coldEdge' : 'warmEdge'
  return {
    kind: place === 'inZone' ? nearerEdge : place,
    strength: Math.min(bar, STRENGTH_AT_EDGE),
    isAsset: bar >= GOOD,
  }
}

function sizeKind({ inputs: { radius } }, bar) {
  if (bar >= GOOD) return 'rocky'
  if (radius < RADIUS_RANGE.low) return 'tiny'
  if (bar >= HABITABLE_FACTOR) return 'large'
  if (radius < RADIUS_RANGE.ceiling) return 'tooLarge'
  return radius > GAS_GIANT_ABOVE ? 'giant' : 'gassy'
}

function atmosphereKind({ inputs }, bar) {
  if (bar >= GOOD) return 'held'
  if (inputs.radius > RADIUS_RANGE.ceiling) return 'deep'
  const speed = escapeSpeed(inputs)
  if (orbitSteadiness(inputs.eccentricity) < plateau(speed, ESCAPE_RANGE)) return 'eccentric'
  return speed < ESCAPE_RANGE.low ? 'thin' : 'crushing'
}

/** Gravity is no promise of air on a planet that its star is baking. */
const isScorched = (inputs) => (temperatureK(inputs) ?? 0) >= TEMPERATURE_RANGE.ceiling

const isGiantStar = ({ starRadiusSun }) => (starRadiusSun ?? 0) > GIANT_STAR_ABOVE

function starKind({ planet }, bar) {
  const { starTeffK } = planet
  if (bar >= GOOD) return starTeffK >= SUNLIKE_FROM_K ? 'sunlike' : 'mild'
  if (starTeffK > STAR_RANGE.high && plateau(starTeffK, STAR_RANGE) < GOOD) return 'hot'
  // Between these temperatures only youth can lower the bar.
  if (starTeffK >= STAR_RANGE.low) return 'young'
  return starTeffK < COOLEST_RED_DWARF_K || isGiantStar(planet) ? 'cool' : 'redDwarf'
}

const plainStanding =
  (kindOf, mayPraise = () => true) =>
  (evidence, bar) => ({
    kind: kindOf(evidence, bar),
    strength: bar,
    isAsset: bar >= GOOD && mayPraise(evidence),
  })

/** The factors in order of importance, each with the field of a score that holds it. */
export const FACTOR_FIELDS = {
  temperature: 'temperatureScore',
  size: 'sizeScore',
  atmosphere: 'atmosphereScore',
  star: 'stellarScore',
}

const STANDING_OF = {
  temperature: temperatureStanding,
  size: plainStanding(sizeKind),
  atmosphere: plainStanding(atmosphereKind, ({ inputs }) => !isScorched(inputs)),
  star: plainStanding(starKind, ({ planet }) => !isGiantStar(planet)),
}

/**
 * Where a planet stands on each factor that is known: the `kind` that names its templates, a
 * `strength` from 0 to 1, and whether it may be praised.
 */
export function assessFactors(evidence, factors) {
  return Object.entries(FACTOR_FIELDS)
    .filter(([, field]) => factors[field] !== null)
    .map(([factor, field]) => ({
      factor,
      bar: factors[field],
      ...STANDING_OF[factor](evidence, factors[field]),
    }))
}
