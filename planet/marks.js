import { COLUMNS } from './columns.js'

/**
 * Why a value is less than a measurement, or null where it is one. A `minimum` is the mass that a
 * star's wobble gives: the true one is higher, but seldom by much.
 *
 * @typedef {'estimate' | 'minimum' | 'atMost' | 'atLeast' | null} Mark
 */

const LIMIT_FIELDS = new Map(COLUMNS.map(({ field, limits }) => [limits, field]))

const markOfLimit = (limit) => (limit ? (limit > 0 ? 'atMost' : 'atLeast') : null)

export const isLimit = (mark) => mark === 'atMost' || mark === 'atLeast'

/** Only a transit measures a radius. A reply that lacks the flag still gives the method. */
export function radiusMark({ extra, discoveryMethod }) {
  const transits = extra.transits ?? (discoveryMethod ?? 'Transit') === 'Transit'
  return markOfLimit(extra.radiusLimit) ?? (transits ? null : 'estimate')
}

export function massMark({ extra: { massLimit, massSource } }) {
  if (massLimit) return markOfLimit(massLimit)
  if (massSource === 'M-R relationship') return 'estimate'
  return massSource === 'Msini' ? 'minimum' : null
}

const OPPOSITE = { atMost: 'atLeast', atLeast: 'atMost' }

/** The mark of what rises with mass and falls with radius: density, gravity, escape speed. */
export function markFromMassAndRadius(mass, radius) {
  if (mass === 'estimate' || radius === 'estimate') return 'estimate'
  const byMass = mass === 'minimum' ? 'atLeast' : mass
  const byRadius = radius && OPPOSITE[radius]
  return byMass && byRadius && byMass !== byRadius ? 'estimate' : (byMass ?? byRadius)
}

const MARKS = {
  radiusEarth: radiusMark,
  massEarth: massMark,
  density: (planet) =>
    markOfLimit(planet.extra.densityLimit) ??
    markFromMassAndRadius(massMark(planet), radiusMark(planet)),
}

/** The Mark of one of the archive's fields. */
export function markOf(planet, field) {
  return field in MARKS ? MARKS[field](planet) : markOfLimit(planet.extra[LIMIT_FIELDS.get(field)])
}
