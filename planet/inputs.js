export const SUN_TEFF_K = 5772
export const DAYS_PER_YEAR = 365.25
const RADIUS_EXPONENT = 0.27
const EARTH_EQ_TEMP_K = 278.3

/** An upper or lower limit is not a measurement. */
const measured = (value, limit) => (limit ? null : value)

/** Extreme inputs can overflow an estimate to infinity or to 0, and then there is none. */
const usable = (value) => (value > 0 && value < Infinity ? value : null)

function luminositySun({ starLuminosityLog, starRadiusSun, starTeffK }) {
  if (starLuminosityLog !== null) return 10 ** starLuminosityLog
  if (starRadiusSun === null || starTeffK === null) return null
  return starRadiusSun ** 2 * (starTeffK / SUN_TEFF_K) ** 4
}

function orbitAu({ semiMajorAxisAu, orbitalPeriodDays, starMassSun }) {
  if (semiMajorAxisAu !== null) return semiMajorAxisAu
  if (orbitalPeriodDays === null || starMassSun === null) return null
  return Math.cbrt(starMassSun * (orbitalPeriodDays / DAYS_PER_YEAR) ** 2)
}

function lightFromOrbit(planet) {
  const luminosity = luminositySun(planet)
  const distance = orbitAu(planet)
  return luminosity === null || distance === null ? null : usable(luminosity / distance ** 2)
}

const lightFromTemperature = (kelvin) =>
  kelvin === null ? null : usable((kelvin / EARTH_EQ_TEMP_K) ** 4)

/** The equilibrium temperature of a black planet under so many times Earth's light. */
export const temperatureUnder = (light) => EARTH_EQ_TEMP_K * light ** 0.25

/** The radius that goes with a mass, kept on the right side of a limit that the archive sets. */
function radiusFromMass(mass, { radiusEarth, extra }) {
  const estimate = mass ** RADIUS_EXPONENT
  if (radiusEarth === null) return estimate
  return extra.radiusLimit > 0 ? Math.min(estimate, radiusEarth) : Math.max(estimate, radiusEarth)
}

/**
 * What scoring and the globe know of a planet: its measurements, with estimates in the gaps.
 * Whatever can be neither read nor estimated is null.
 *
 * `insolation` is what the temperature factor goes by, so it is null beside a lone `eqTempK`.
 * `starlight` is the best figure for the same quantity from any source, and places the planet in
 * the habitable zone. It is rough when it rests on a temperature, whose error counts four times.
 */
export function resolveInputs(planet) {
  const { extra, insolationEarth, eqTempK, starTeffK } = planet
  const radius = measured(planet.radiusEarth, extra.radiusLimit)
  const mass = measured(planet.massEarth, extra.massLimit)
  const hasSize = radius !== null || mass !== null
  const hasWarmth = insolationEarth !== null || eqTempK !== null
  const light = insolationEarth ?? lightFromOrbit(planet)
  return {
    radius: radius ?? (hasSize ? radiusFromMass(mass, planet) : null),
    mass: mass ?? (hasSize ? usable(radius ** (1 / RADIUS_EXPONENT)) : null),
    insolation: hasWarmth ? insolationEarth : light,
    starlight: light ?? lightFromTemperature(eqTempK),
    isStarlightFromTemperature: light === null,
    isStarlightRough:
      insolationEarth === null && (light === null || planet.starLuminosityLog === null),
    eqTempK,
    eccentricity: measured(planet.eccentricity, extra.eccentricityLimit),
    starTeffK,
    starAgeGyr: planet.starAgeGyr,
    knownKeyInputs: hasSize + hasWarmth + (starTeffK !== null),
  }
}

/** The equilibrium temperature, from the insolation where the archive has none. */
export function temperatureK({ eqTempK, insolation }) {
  return eqTempK ?? (insolation === null ? null : temperatureUnder(insolation))
}
