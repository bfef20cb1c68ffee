import { rockyRadius } from '../inputs.js'
import { markFromMassAndRadius, massMark, radiusMark } from '../marks.js'
import { EARTH_DENSITY } from '../solarSystem.js'
import { GIANT_MASS, RADIUS } from '../thresholds.js'

/**
 * A planet's width beside that of an Earth-like one of its mass. Unlike density, this allows for a
 * heavy planet squeezing itself. Pure iron is about 0.8, pure rock 1.07, and half water 1.26.
 */
export const WIDTH = { ironRich: 0.9, rock: 1.08, tooLightForRock: 1.15, needsGas: 1.35 }

/** No collision strips a heavy planet to its iron, and the heaviest all swell into giants. */
function narrowestRadius(mass) {
  if (mass <= 12) return 0.75 * rockyRadius(mass)
  return mass <= 150 ? 0.92 * rockyRadius(mass) : Math.max(RADIUS.giant, 0.75 * rockyRadius(mass))
}

/** In Earth radii. What is wider is a disc of dust, or a star. */
const WIDEST_PLANET = 40

/** In g/cm³: half of Saturn's. */
const PUFFY_DENSITY = 0.35

export const densityOf = (mass, radius) => (EARTH_DENSITY * mass) / radius ** 3

const widthBesideRock = (radius, density) =>
  radius / rockyRadius((density / EARTH_DENSITY) * radius ** 3)

function bodyByRadius(radius) {
  if (radius <= RADIUS.rocky) return 'rocky'
  if (radius <= RADIUS.subNeptune) return 'rockyOrWatery'
  if (radius < RADIUS.neptune) return 'subNeptune'
  return radius <= RADIUS.giant ? 'neptuneLike' : 'giant'
}

const plain = (body) => ({ body, makeUp: null })
const DOUBTFUL = { body: 'unknown', makeUp: 'doubtful' }

/** A density that is at least so high can show heavy matter. */
function heavyBody(body, radius, density) {
  // A heavy giant is dense because it squeezes its own gas.
  if (body === 'giant') return null
  const width = widthBesideRock(radius, density)
  const makeUp = width > WIDTH.rock ? null : width < WIDTH.ironRich ? 'iron' : 'rock'
  if (radius <= RADIUS.subNeptune) return makeUp && { body: 'rocky', makeUp }
  if (density <= EARTH_DENSITY) return null
  return radius < RADIUS.gassy ? { body: 'rockyOrWatery', makeUp } : { body, makeUp: 'dense' }
}

/** A density that is at most so high can show light matter. */
function lightBody(body, radius, density) {
  if (radius > RADIUS.subNeptune) return density < PUFFY_DENSITY ? { body, makeUp: 'puffy' } : null
  const width = widthBesideRock(radius, density)
  if (width < WIDTH.tooLightForRock) return null
  const isGassy = width > WIDTH.needsGas && radius > RADIUS.rocky
  return { body: isGassy ? 'subNeptune' : 'rockyOrWatery', makeUp: 'light' }
}

/** The `body`, and the `makeUp` that its density shows, if any. */
export function bodyOf(planet, { radius }) {
  if (radius === null) return plain('unknown')
  if (radius > WIDEST_PLANET) return DOUBTFUL
  const { radiusEarth, massEarth: mass, extra } = planet
  const body = bodyByRadius(radius)
  if (mass === null) return plain(body)
  if (radiusEarth === null || extra.radiusLimit) return plain(mass >= GIANT_MASS ? 'giant' : body)

  const mark = markFromMassAndRadius(massMark(planet), radiusMark(planet))
  if (mark === 'estimate') return plain(body)
  if (mark !== 'atMost' && radius < narrowestRadius(mass)) return DOUBTFUL

  // The listed density may come from another paper. A conclusion must hold for both.
  const computed = densityOf(mass, radius)
  const listed = extra.density ?? computed
  const heavy = mark === 'atMost' ? null : heavyBody(body, radius, Math.min(computed, listed))
  const light = mark === 'atLeast' ? null : lightBody(body, radius, Math.max(computed, listed))
  return heavy ?? light ?? plain(body)
}
