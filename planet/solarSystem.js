// The yardsticks, from NASA's planetary fact sheets and the IAU's nominal values.

export const SUN_TEFF_K = 5772
export const SUN_AGE_GYR = 4.6
export const DAYS_PER_YEAR = 365.25

/** In g/cm³. */
export const EARTH_DENSITY = 5.51

/** The equilibrium temperature of a black planet under Earth's light. */
export const BLACK_EARTH_K = 278.3

/** Earth's own, which is lower because it reflects 30% of its light. */
export const EARTH_EQ_TEMP_K = 255

/** In Earth's units. */
export const JUPITER = { radius: 11.209, mass: 317.83 }
