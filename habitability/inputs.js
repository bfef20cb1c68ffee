const SUN_TEFF_K = 5772
const DAYS_PER_YEAR = 365.25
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

function derivedInsolation(planet) {
  const luminosity = luminositySun(planet)
  const distance = orbitAu(planet)
  return luminosity === null || distance === null ? null : usable(luminosity / distance ** 2)
}

/**
 * What scoring and the globe know of a planet: its measurements, with estimates in the gaps.
 * Whatever can be neither read nor estimated is null.
 */
export function resolveInputs(planet) {
  const { extra, insolationEarth, eqTempK, starTeffK } = planet
  const radius = measured(planet.radiusEarth, extra.radiusLimit)
  const mass = measured(planet.massEarth, extra.massLimit)
  const hasSize = radius !== null || mass !== null
  const hasWarmth = insolationEarth !== null || eqTempK !== null
  return {
    radius: radius ?? (hasSize ? usable(mass ** RADIUS_EXPONENT) : null),
    mass: mass ?? (hasSize ? usable(radius ** (1 / RADIUS_EXPONENT)) : null),
    insolation: hasWarmth ? insolationEarth : derivedInsolation(planet),
    eqTempK,
    eccentricity: measured(planet.eccentricity, extra.eccentricityLimit),
    starTeffK,
    starAgeGyr: planet.starAgeGyr,
    knownKeyInputs: hasSize + hasWarmth + (starTeffK !== null),
  }
}

/** The equilibrium temperature, from the insolation where the archive has none. */
export function temperatureK({ eqTempK, insolation }) {
  return eqTempK ?? (insolation === null ? null : EARTH_EQ_TEMP_K * insolation ** 0.25)
}
