const MASS_NOTES = new Map([
  ['Msini', 'minimum'],
  ['M-R relationship', 'estimate'],
])

const radius = (extra) => [extra.radiusLimit, extra.transits === 0 ? 'estimate' : null]
const mass = (extra) => [extra.massLimit, MASS_NOTES.get(extra.massSource)]

// Density is mass over volume, so it is no firmer than either.
function density(extra) {
  const isFirm = ![...radius(extra), ...mass(extra)].some(Boolean)
  return [0, isFirm ? null : 'estimate']
}

const CAVEATS = {
  radiusEarth: radius,
  radiusJupiter: radius,
  massEarth: mass,
  massJupiter: mass,
  density,
  eccentricity: (extra) => [extra.eccentricityLimit],
}

/**
 * Why a value is less than a measurement. `limit` is 1 for an upper limit, -1 for a lower one and
 * otherwise 0. `note` is 'estimate', 'minimum' or null.
 */
export function caveatsOf(planet, field) {
  const [limit, note] = CAVEATS[field]?.(planet.extra) ?? []
  return { limit: limit ?? 0, note: note ?? null }
}
