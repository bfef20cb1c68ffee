import {
  ESCAPE_RANGE,
  escapeSpeed,
  orbitSteadiness,
  plateau,
  RADIUS_RANGE,
  STAR_RANGE,
  TEMPERATURE_RANGE,
  YOUNG_BELOW_GYR,
} from '../factors.js'
import { temperatureK, temperatureUnder } from '../inputs.js'
import { HABITABLE_FACTOR } from '../scorer.js'
import { habitableZone, placeInZone } from '../zone.js'

/** A factor at or above this is spoken of as good, and below it as a drawback. */
export const GOOD = 0.9

// The temperature bar is a rule of thumb for any star, while the total goes by this star's own
// zone. These caps let the words follow the total where a full bar would mislead.
const STRENGTH_AT_EDGE = 0.6
const STRENGTH_OUTSIDE = 0.3

const MILD_ENOUGH = 0.75
const MELTS_ROCK_K = 1300
/** Reflection and measurement error explain temperatures that differ by less than this ratio. */
const CONFLICT_RATIO = 1.2

const GAS_GIANT_ABOVE = 6
const SUNLIKE_FROM_K = 5200
const RED_DWARF = { coolestK: 2300, widestSuns: 1 }

function climateOf(kelvin) {
  if (kelvin >= TEMPERATURE_RANGE.ceiling) return 'hot'
  return kelvin <= TEMPERATURE_RANGE.floor ? 'frozen' : 'mild'
}

/** Whether the listed temperature and the starlight disagree by enough to change the story. */
function findConflict({ inputs: { eqTempK, starlight }, isScoredByTemperature }) {
  if (eqTempK === null || starlight === null) return null
  const litK = temperatureUnder(starlight)
  if (Math.max(eqTempK / litK, litK / eqTempK) < CONFLICT_RATIO) return null
  const climate = climateOf(eqTempK)
  const matters = climate !== climateOf(litK) || (isScoredByTemperature && climate === 'mild')
  if (!matters) return null
  return eqTempK > litK ? 'hotterThanLit' : 'colderThanLit'
}

function extremeClimate(inputs) {
  const kelvin = inputs.insolation === null ? inputs.eqTempK : temperatureUnder(inputs.insolation)
  if (kelvin < TEMPERATURE_RANGE.low) return 'frozen'
  return temperatureK(inputs) > MELTS_ROCK_K ? 'molten' : 'hot'
}

function temperatureStanding(evidence, bar) {
  const { inputs } = evidence
  const outside = (kind) => ({ kind, strength: Math.min(bar, STRENGTH_OUTSIDE) })
  const conflict = findConflict(evidence)
  if (conflict) return outside(conflict)
  if (bar === 0) return outside(extremeClimate(inputs))

  const place = placeInZone(inputs.starlight, habitableZone(inputs.starTeffK))
  if (place === 'tooWarm' || place === 'tooCold') return outside(place)
  if (place === 'inZone' && bar >= MILD_ENOUGH) {
    return { kind: place, strength: Math.max(bar, GOOD), isAsset: true }
  }
  const nearerEdge = temperatureK(inputs) < TEMPERATURE_RANGE.high ? 'coldEdge' : 'warmEdge'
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

function starKind({ planet: { starTeffK, starAgeGyr, starRadiusSun } }, bar) {
  if (bar >= GOOD) return starTeffK >= SUNLIKE_FROM_K ? 'sunlike' : 'mild'
  if (starTeffK > STAR_RANGE.high && plateau(starTeffK, STAR_RANGE) < GOOD) return 'hot'
  if (starTeffK >= STAR_RANGE.low) return 'young'
  const isDwarf = starTeffK >= RED_DWARF.coolestK && (starRadiusSun ?? 0) < RED_DWARF.widestSuns
  if (isDwarf) return 'redDwarf'
  return starAgeGyr !== null && starAgeGyr < YOUNG_BELOW_GYR ? 'young' : 'cool'
}

const plainStanding = (kindOf) => (evidence, bar) => ({
  kind: kindOf(evidence, bar),
  strength: bar,
  isAsset: bar >= GOOD,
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
  atmosphere: plainStanding(atmosphereKind),
  star: plainStanding(starKind),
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
