import { caveatsOf } from '../../planet/caveats.js'
import { resolveInputs } from '../../planet/inputs.js'

const QUALIFIER_OF_LIMIT = { 1: 'atMost', 0: null, '-1': 'atLeast' }
const QUALIFIER_OF_NOTE = { estimate: 'estimated', minimum: 'atLeast' }

function listed(planet, field) {
  if (planet[field] === null) return null
  const { limit, note } = caveatsOf(planet, field)
  const qualifier = QUALIFIER_OF_LIMIT[limit] ?? QUALIFIER_OF_NOTE[note] ?? null
  return { value: planet[field], qualifier }
}

const estimated = (value) => (value === null ? null : { value, qualifier: 'estimated' })

/** The archive's figure where scoring went by it, and otherwise the estimate that took its place. */
function figureUsed(planet, field, used) {
  return used !== null && used === planet[field] ? listed(planet, field) : estimated(used)
}

/**
 * The figures behind a planet's score, each `{ value, qualifier }` or null. The qualifier is
 * 'estimated', 'atLeast', 'atMost', or null for a measurement. `sizeByMass` is the mass where the
 * radius had to be guessed from it.
 */
export function gatherEvidence(planet) {
  const inputs = resolveInputs(planet)
  const isRadiusGuessed = inputs.radius !== null && inputs.radius !== planet.radiusEarth
  const isMassUsable = planet.massEarth !== null && caveatsOf(planet, 'massEarth').limit === 0
  return {
    planet,
    inputs,
    light: figureUsed(planet, 'insolationEarth', inputs.starlight),
    radius: figureUsed(planet, 'radiusEarth', inputs.radius),
    mass: isMassUsable ? listed(planet, 'massEarth') : estimated(inputs.mass),
    sizeByMass: isRadiusGuessed ? listed(planet, 'massEarth') : null,
    isScoredByTemperature: inputs.insolation === null && inputs.eqTempK !== null,
  }
}
