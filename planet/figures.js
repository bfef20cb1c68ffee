import { isLimit, markFromMassAndRadius, markOf } from './marks.js'
import { densityOf } from './portrait/body.js'
import { hasGround } from './portrait.js'

/** @typedef {{ value: number, mark: import('./marks.js').Mark }} Figure */

/** The archive rounds the ages of the youngest stars to 0. In billions of years. */
const YOUNGEST = { value: 0.01, mark: 'atMost' }

/** One of the archive's fields as a Figure, or null where it is missing. */
export function listedFigure(planet, field) {
  const value = field in planet ? planet[field] : planet.extra[field]
  if (value === null) return null
  return field === 'starAgeGyr' && value === 0 ? YOUNGEST : { value, mark: markOf(planet, field) }
}

const estimated = (value) => (value === null ? null : { value, mark: 'estimate' })

/** A limit is shown only where nothing better can be worked out. */
function listedOr(listed, estimate) {
  return listed && !isLimit(listed.mark) ? listed : (estimated(estimate) ?? listed)
}

function fromMassAndRadius(mass, radius, formula) {
  if (!mass || !radius) return null
  const mark = markFromMassAndRadius(mass.mark, radius.mark)
  return { value: formula(mass.value, radius.value), mark }
}

/**
 * The figures that people are told, each a Figure or null: the archive's own, and otherwise the
 * estimate in its place. Radius, mass, gravity and starlight are multiples of Earth's.
 */
export function figuresOf(planet, inputs, portrait) {
  const listed = (field) => listedFigure(planet, field)
  // Mass and radius stand in for each other only on a planet of rock.
  const ifSolid = (estimate) => (hasGround(portrait) ? estimated(estimate) : null)
  const radius = listed('radiusEarth') ?? ifSolid(inputs.radius)
  const mass = listed('massEarth') ?? ifSolid(inputs.mass)
  const isDoubtful = portrait.makeUp === 'doubtful'
  const density = fromMassAndRadius(mass, radius, densityOf)
  return {
    radius,
    mass,
    density: isDoubtful ? density : (listed('density') ?? density),
    gravity: isDoubtful ? null : fromMassAndRadius(mass, radius, (m, r) => m / r ** 2),
    // A glowing planet's temperature says nothing of its starlight.
    starlight:
      portrait.climate === 'glowing' && inputs.isStarlightFromTemperature
        ? null
        : listedOr(listed('insolationEarth'), inputs.starlight),
    temperature: listedOr(listed('eqTempK'), portrait.temperatureK),
    period: listed('orbitalPeriodDays'),
    eccentricity: listed('eccentricity'),
    starTemperature: listed('starTeffK'),
    starAge: listed('starAgeGyr'),
  }
}
