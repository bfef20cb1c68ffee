import { rockyRadius } from '../../planet/inputs.js'
import { markFromMassAndRadius, massMark, radiusMark } from '../../planet/marks.js'
import { hasDeadStar, hasGround } from '../../planet/portrait.js'
import { WIDTH } from '../../planet/portrait/body.js'
import { COOLEST_FITTED_K, habitableZone } from '../../planet/zone.js'

const { log } = Math

/**
 * What each part of the network reads. Every feature is 0 for Earth, and measures a way of falling
 * short of it. The last two of each are flags, 0 or 1.
 */
export const FEATURES = {
  zone: ['towardsWarm', 'towardsCold', 'temperatureShortfall', 'isEstimate', 'isInDoubt'],
  surface: ['logRadius', 'sizeShortfall', 'isEstimate', 'isGassy', 'isInDoubt'],
  setting: ['airShortfall', 'starShortfall', 'isMassEstimate', 'isStarDead', 'isStarGiant'],
}

/** How far inside each edge of the zone its feature starts to rise, as a logarithm of starlight. */
export const EDGE_REACH = 0.55

// Under more light than this no star's zone is near, so one stands for all and the fit is spared.
export const BLAZING_LIGHT = 8
const DIMMEST_ZONE = habitableZone(COOLEST_FITTED_K)

/** A factor that cannot be computed counts as half marks. */
const shortfall = (factor) => 1 - (factor ?? 0.5)

export function zoneBranchOf({ insolationEarth }, { isStarlightRough }) {
  if (insolationEarth !== null) return 'listedZone'
  return isStarlightRough ? 'roughZone' : 'derivedZone'
}

// Each of these hands its five features to `branch`, so that scoring a planet makes no array.

export function readZone(branch, planet, { starlight, starTeffK }, { climate }, factors) {
  const temperatureShortfall = shortfall(factors.temperatureScore)
  if (starlight === null) return branch(0, 0, temperatureShortfall, 1, 1)
  const { optimistic } = starlight > BLAZING_LIGHT ? DIMMEST_ZONE : habitableZone(starTeffK)
  const towardsWarm = EDGE_REACH + log(starlight / optimistic.inner)
  const towardsCold = EDGE_REACH + log(optimistic.outer / starlight)
  return branch(
    towardsWarm > 0 ? towardsWarm : 0,
    towardsCold > 0 ? towardsCold : 0,
    temperatureShortfall,
    planet.insolationEarth === null ? 1 : 0,
    climate === 'unknown' || climate === 'glowing' ? 1 : 0
  )
}

/** Whether a planet without ground is a giant, or was weighed and is too light to be anything but gas. */
function isGassy(planet, portrait) {
  if (portrait.body === 'giant') return true
  if (hasGround(portrait)) return false
  const { radiusEarth, massEarth } = planet
  if (massEarth === null || radiusEarth <= WIDTH.needsGas * rockyRadius(massEarth)) return false
  const mark = markFromMassAndRadius(massMark(planet), radiusMark(planet))
  return mark === null || mark === 'atMost'
}

export function readSurface(branch, planet, { radius }, portrait, factors) {
  return branch(
    radius === null ? 0 : log(radius),
    shortfall(factors.sizeScore),
    planet.radiusEarth === null || radiusMark(planet) !== null ? 1 : 0,
    isGassy(planet, portrait) ? 1 : 0,
    portrait.body === 'unknown' ? 1 : 0
  )
}

export function readSetting(branch, planet, portrait, factors) {
  return branch(
    shortfall(factors.atmosphereScore),
    shortfall(factors.stellarScore),
    planet.massEarth === null || massMark(planet) !== null ? 1 : 0,
    hasDeadStar(portrait) ? 1 : 0,
    portrait.star === 'giant' ? 1 : 0
  )
}
