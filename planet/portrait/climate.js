import {
  hasYoungStar,
  lightFromTemperature,
  orbitAu,
  temperatureK,
  temperatureUnder,
} from '../inputs.js'
import { BLACK_EARTH_K, EARTH_EQ_TEMP_K } from '../solarSystem.js'
import { KELVIN } from '../thresholds.js'
import { placeInZone } from '../zone.js'

/** Reflection, a hot day side and error explain temperatures that differ by less than this. */
const CONFLICT_RATIO = 1.3

/** A giant this far out, and this many times warmer than starlight makes it, heats itself. */
const OWN_HEAT = { ratio: 2.5, orbitAu: 2 }

const SIDES = { tooWarm: 'inside', tooCold: 'beyond' }

/** A photographed giant was seen by its own heat, unless it is old and has no temperature listed. */
function isGlowing(planet, inputs, body) {
  const { eqTempK, starlight, starAgeGyr } = inputs
  if (planet.discoveryMethod === 'Imaging') {
    const mayBeWarm = eqTempK !== null || starAgeGyr === null || hasYoungStar(inputs)
    return mayBeWarm && (body === 'giant' || body === 'unknown')
  }
  if (body !== 'giant' || eqTempK === null) return false
  return (
    eqTempK > OWN_HEAT.ratio * temperatureUnder(starlight) && orbitAu(planet) > OWN_HEAT.orbitAu
  )
}

/** Whether the listed temperature and the starlight put a planet on different sides of its zone. */
function isInConflict({ eqTempK, starlight, starTeffK }, place) {
  if (eqTempK === null) return false
  const side = SIDES[place]
  if (!side && (eqTempK >= KELVIN.scorched || eqTempK <= KELVIN.frozen)) return true
  const ratio = eqTempK / temperatureUnder(starlight)
  if (ratio < CONFLICT_RATIO && ratio > 1 / CONFLICT_RATIO) return false
  const lightIfLikeEarth = lightFromTemperature((eqTempK * BLACK_EARTH_K) / EARTH_EQ_TEMP_K)
  return side !== SIDES[placeInZone(lightIfLikeEarth, starTeffK)]
}

const CLIMATE_OF_PLACE = {
  warmEdge: 'warmEdge',
  inZone: 'temperate',
  coldEdge: 'coldEdge',
  tooCold: 'frozen',
}

/** A planet's climate, or 'conflicting' where the archive's figures give two. */
export function climateOf(planet, inputs, body) {
  if (isGlowing(planet, inputs, body)) return 'glowing'
  if (inputs.starlight === null) return 'unknown'
  const place = placeInZone(inputs.starlight, inputs.starTeffK)
  if (isInConflict(inputs, place)) return 'conflicting'
  if (place !== 'tooWarm') return CLIMATE_OF_PLACE[place]
  const kelvin = temperatureK(inputs)
  if (kelvin > KELVIN.molten) return 'molten'
  return kelvin >= KELVIN.scorched ? 'scorched' : 'tooWarm'
}
