import { hasYoungStar } from '../planet/inputs.js'
import { KELVIN, RADIUS } from '../planet/thresholds.js'

/** Each range is: zero up to here, one from here, one up to here, zero from here. */
export const LIGHT_RANGE = { floor: 0.1, low: 0.35, high: 1.75, ceiling: 3 }
export const TEMPERATURE_RANGE = {
  floor: KELVIN.frozen,
  low: KELVIN.mildFrom,
  high: KELVIN.mildTo,
  ceiling: KELVIN.scorched,
}
export const RADIUS_RANGE = { floor: 0.3, low: 0.5, high: RADIUS.rocky, ceiling: RADIUS.gassy }
export const ESCAPE_RANGE = { floor: 0.3, low: 0.7, high: 2, ceiling: 4 }
export const STAR_RANGE = { floor: 2600, low: 3900, high: 6500, ceiling: 10000 }

/** The four factors in order of importance, each with the field of a score that holds it. */
export const FACTOR_FIELDS = {
  temperature: 'temperatureScore',
  size: 'sizeScore',
  atmosphere: 'atmosphereScore',
  star: 'stellarScore',
}

export const ECCENTRIC_ABOVE = 0.3

const COOLEST_STAR_SCORE = 0.4
const YOUTH_PENALTY = 0.2

export function plateau(value, { floor, low, high, ceiling }) {
  if (value <= floor || value >= ceiling) return 0
  if (value < low) return (value - floor) / (low - floor)
  return value > high ? (ceiling - value) / (ceiling - high) : 1
}

/** Escape speed, as a multiple of Earth's. */
export const escapeSpeed = ({ mass, radius }) => Math.sqrt(mass / radius)

/** What a stretched orbit leaves of the atmosphere factor. */
function orbitSteadiness(eccentricity) {
  if (eccentricity === null || eccentricity <= ECCENTRIC_ABOVE) return 1
  return (1 - eccentricity) / (1 - ECCENTRIC_ABOVE)
}

function temperatureFactor({ insolation, eqTempK }) {
  if (insolation !== null) return plateau(insolation, LIGHT_RANGE)
  return eqTempK === null ? null : plateau(eqTempK, TEMPERATURE_RANGE)
}

function sizeFactor({ radius }) {
  return radius === null ? null : plateau(radius, RADIUS_RANGE)
}

function atmosphereFactor(inputs) {
  if (inputs.radius === null) return null
  if (inputs.radius > RADIUS_RANGE.ceiling) return 0
  if (inputs.mass === null) return null
  return plateau(escapeSpeed(inputs), ESCAPE_RANGE) * orbitSteadiness(inputs.eccentricity)
}

/** What lowers the atmosphere factor most: 'eccentric', 'thin' or 'crushing'. */
export function atmosphereLimiter(inputs) {
  const speed = escapeSpeed(inputs)
  if (orbitSteadiness(inputs.eccentricity) < plateau(speed, ESCAPE_RANGE)) return 'eccentric'
  return speed < ESCAPE_RANGE.low ? 'thin' : 'crushing'
}

/** A cool star's score falls more gently than a hot one's, and never to zero. */
function starMildness(teffK) {
  const mildness = plateau(teffK, STAR_RANGE)
  return teffK < STAR_RANGE.low
    ? COOLEST_STAR_SCORE + (1 - COOLEST_STAR_SCORE) * mildness
    : mildness
}

function stellarFactor(inputs) {
  if (inputs.starTeffK === null) return null
  return Math.max(0, starMildness(inputs.starTeffK) - (hasYoungStar(inputs) ? YOUTH_PENALTY : 0))
}

/** What lowers the star factor most: 'young', 'cool' or 'hot'. */
export function starLimiter(inputs) {
  if (hasYoungStar(inputs) && 1 - starMildness(inputs.starTeffK) < YOUTH_PENALTY) return 'young'
  return inputs.starTeffK < STAR_RANGE.low ? 'cool' : 'hot'
}

/** The four factors, each from 0 to 1, or null where it cannot be computed. */
export function computeFactors(inputs) {
  return {
    temperatureScore: temperatureFactor(inputs),
    sizeScore: sizeFactor(inputs),
    atmosphereScore: atmosphereFactor(inputs),
    stellarScore: stellarFactor(inputs),
  }
}
