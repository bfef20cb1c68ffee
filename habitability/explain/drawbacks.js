// What counts against a planet in warmth, air and star, as keys that all of the card's words share.
import { atmosphereLimiter, RADIUS_RANGE, starLimiter } from '../factors.js'

const SIDES = { molten: 'tooWarm', scorched: 'tooWarm', frozen: 'tooCold' }

/** The portrait's climate, with every kind of heat as one and a conflict told from an unknown. */
export const sideOfZone = ({ climate, isWarmthDoubtful }) =>
  isWarmthDoubtful ? 'doubtful' : (SIDES[climate] ?? climate)

/** What keeps the atmosphere factor below full marks, or null. */
export function airDrawback({ inputs, portrait, score: { atmosphereScore } }) {
  if (atmosphereScore === null) return 'airUnknown'
  if (portrait.makeUp === 'doubtful') return 'airDoubtful'
  if (atmosphereScore === 1) return null
  if (inputs.radius <= RADIUS_RANGE.ceiling) return atmosphereLimiter(inputs)
  return portrait.makeUp === 'dense' ? 'crushing' : 'deep'
}

/** What keeps the star factor below full marks, or null. */
export function starDrawback({ inputs, portrait, score: { stellarScore } }) {
  if (stellarScore === null) return 'starUnknown'
  if (stellarScore === 1) return null
  const limiter = starLimiter(inputs)
  return limiter === 'cool' && portrait.star === 'redDwarf' ? 'redDwarf' : limiter
}
