import { BLACK_EARTH_K, DAYS_PER_YEAR, SUN_TEFF_K } from './solarSystem.js'
import { GIANT_MASS, RADIUS } from './thresholds.js'

const RADIUS_EXPONENT = 0.27
const YOUNG_BELOW_GYR = 1

/** An upper or lower limit is not a measurement. */
const measured = (value, limit) => (limit ? null : value)

/** Extreme inputs can overflow an estimate to infinity or to 0, and then there is none. */
const usable = (value) => (value > 0 && value < Infinity ? value : null)

function luminositySun({ starLuminosityLog, starRadiusSun }, starTeffK) {
  if (starLuminosityLog !== null) return 10 ** starLuminosityLog
  if (starRadiusSun === null || starTeffK === null) return null
  return starRadiusSun ** 2 * (starTeffK / SUN_TEFF_K) ** 4
}

/** The size of the orbit, by Kepler's third law where the archive has none. */
export function orbitAu({ semiMajorAxisAu, orbitalPeriodDays, starMassSun, extra }) {
  if (semiMajorAxisAu !== null && !extra.semiMajorAxisLimit) return semiMajorAxisAu
  if (orbitalPeriodDays === null || extra.periodLimit || starMassSun === null) return null
  return Math.cbrt(starMassSun * (orbitalPeriodDays / DAYS_PER_YEAR) ** 2)
}

function lightFromOrbit(planet, starTeffK) {
  const luminosity = luminositySun(planet, starTeffK)
  const distance = orbitAu(planet)
  return luminosity === null || distance === null ? null : usable(luminosity / distance ** 2)
}

/** The equilibrium temperature of a black planet under so many times Earth's light. */
export const temperatureUnder = (light) => BLACK_EARTH_K * light ** 0.25

export const lightFromTemperature = (kelvin) => (kelvin / BLACK_EARTH_K) ** 4

/** The radius of a planet of Earth's make-up with so many times its mass. */
export const rockyRadius = (mass) => mass ** RADIUS_EXPONENT

/** Keeps an estimate on the right side of a limit that the archive sets. */
function withinLimit(estimate, bound, limit) {
  if (bound === null || estimate === null) return estimate
  return limit > 0 ? Math.min(estimate, bound) : Math.max(estimate, bound)
}

/** A lower limit says nothing of a small planet, but it can prove a giant. */
function radiusProvenByLimit({ radiusEarth, massEarth, extra }) {
  if (extra.radiusLimit < 0 && radiusEarth > RADIUS.giant) return radiusEarth
  return extra.massLimit < 0 && massEarth >= GIANT_MASS ? rockyRadius(massEarth) : null
}

/**
 * A planet's measurements, with estimates in the gaps. Whatever can be neither read nor estimated
 * is null.
 *
 * @typedef {object} Inputs
 * @property {?number} radius
 * @property {?number} mass
 * @property {?number} insolation What the temperature factor goes by: null beside a lone `eqTempK`.
 * @property {?number} starlight The best figure for the same quantity, from any source.
 * @property {boolean} isStarlightFromTemperature
 * @property {boolean} isStarlightRough It rests on a temperature, whose error counts four times.
 * @property {?number} eqTempK
 * @property {?number} eccentricity
 * @property {?number} starTeffK
 * @property {?number} starAgeGyr The age, or an upper limit on it: either can show youth.
 * @property {boolean} hasSize Whether the archive lists a radius or a mass that is no limit.
 * @property {boolean} hasWarmth The same, of insolation or equilibrium temperature.
 * @property {number} knownKeyInputs How many it lists of size, warmth and the star's temperature.
 */
export function resolveInputs(planet) {
  const { extra, insolationEarth, radiusEarth, massEarth } = planet
  const { radiusLimit, massLimit } = extra
  const radius = measured(radiusEarth, radiusLimit)
  const mass = measured(massEarth, massLimit)
  const eqTempK = measured(planet.eqTempK, extra.eqTempLimit)
  const starTeffK = measured(planet.starTeffK, extra.starTeffLimit)
  const hasSize = radius !== null || mass !== null
  const hasWarmth = insolationEarth !== null || eqTempK !== null
  const light = insolationEarth ?? lightFromOrbit(planet, starTeffK)
  return {
    radius: hasSize
      ? (radius ?? withinLimit(rockyRadius(mass), radiusEarth, radiusLimit))
      : radiusProvenByLimit(planet),
    mass: hasSize
      ? (mass ?? withinLimit(usable(radius ** (1 / RADIUS_EXPONENT)), massEarth, massLimit))
      : null,
    insolation: hasWarmth ? insolationEarth : light,
    starlight: light ?? (hasWarmth ? usable(lightFromTemperature(eqTempK)) : null),
    isStarlightFromTemperature: light === null,
    isStarlightRough:
      insolationEarth === null && (light === null || planet.starLuminosityLog === null),
    eqTempK,
    eccentricity: measured(planet.eccentricity, extra.eccentricityLimit),
    starTeffK,
    starAgeGyr: extra.starAgeLimit < 0 ? null : planet.starAgeGyr,
    hasSize,
    hasWarmth,
    knownKeyInputs: hasSize + hasWarmth + (starTeffK !== null),
  }
}

/** The equilibrium temperature, from the insolation where the archive has none. */
export function temperatureK({ eqTempK, insolation }) {
  return eqTempK ?? (insolation === null ? null : temperatureUnder(insolation))
}

export const hasYoungStar = ({ starAgeGyr }) => starAgeGyr !== null && starAgeGyr < YOUNG_BELOW_GYR
