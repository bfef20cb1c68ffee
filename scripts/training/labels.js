import clamp from 'lodash/clamp.js'

import { EDGE_REACH } from '../../habitability/model/features.js'
import { SUN_TEFF_K } from '../../planet/solarSystem.js'
import { COLD_EDGE_WIDTH, habitableZone } from '../../planet/zone.js'

// Errors and spreads are standard deviations of a natural logarithm: 0.12 is about 12%.

/** The archive's median error of 10% for planets near a zone, and 8% for the zone's own edge. */
const LISTED_LIGHT_ERROR = 0.13
const DERIVED_LIGHT_ERROR = 0.2
const ROUGH_LIGHT_ERROR = 0.38

/** What the edge of the optimistic zone is worth beside the conservative zone. */
const EDGE_WORTH = 0.73

/** The radii at which a surface with air above it is an even chance. */
const SOLID_RADIUS = { lowest: 0.35, highest: 2.25, spread: 0.14 }
/** Above this radius a surface is more likely deep ocean than rock, which is worth a little less. */
const WATERY = { radius: 1.75, spread: 0.08, worth: 0.92 }

/** The share that the worse of the atmosphere and the star can cost. */
const GREATEST_DISCOUNT = 0.12

/** What is left of a part under each of its flags. */
const KEPT = {
  estimate: 0.985,
  warmthInDoubt: 0.05,
  sizeInDoubt: 0.1,
  gassy: 0.5,
  deadStar: 0.25,
  giantStar: 0.5,
}

/** The normal distribution function, by a logistic curve that is within 0.0002 of it. */
const normalBelow = (z) => 1 / (1 + Math.exp(-1.5976 * z - 0.070566 * z ** 3))

// The limits at each end keep one ratio for every star, so the Sun's zone stands for all.
const { optimistic, conservative } = habitableZone(SUN_TEFF_K)
const WARM_BAND = Math.log(optimistic.inner / conservative.inner)
const COLD_BAND = Math.log((COLD_EDGE_WIDTH * conservative.outer) / optimistic.outer)

/**
 * `weigh` takes what the planet's place in the zone is worth, and how far outside the zone its
 * starlight is: below 0 where it is inside.
 */
const zoneLabel = (weigh) => (towardsWarm, towardsCold, _, isEstimate, isInDoubt) => {
  const [pastWarm, pastCold] = [towardsWarm - EDGE_REACH, towardsCold - EDGE_REACH]
  const acrossBand = clamp(1 + Math.max(pastWarm / WARM_BAND, pastCold / COLD_BAND), 0, 1)
  return (
    weigh(EDGE_WORTH ** acrossBand, Math.max(pastWarm, pastCold)) *
    KEPT.estimate ** isEstimate *
    KEPT.warmthInDoubt ** isInDoubt
  )
}

/** Inside the zone it is taken at its word. Outside, it keeps the chance of so large an error. */
const weighListed = (worth, outside) =>
  worth * Math.min(1, 2 * normalBelow(-outside / LISTED_LIGHT_ERROR))

/** An estimate is worth no more than its chance of being in the zone. */
const weighEstimate = (error) => (worth, outside) => Math.min(worth, normalBelow(-outside / error))

function surface(logRadius, _, isEstimate, isGassy, isInDoubt) {
  const chanceAbove = (radius, spread) => normalBelow((logRadius - Math.log(radius)) / spread)
  const { lowest, highest, spread } = SOLID_RADIUS
  return (
    (chanceAbove(lowest, spread) - chanceAbove(highest, spread)) *
    WATERY.worth ** chanceAbove(WATERY.radius, WATERY.spread) *
    KEPT.estimate ** isEstimate *
    KEPT.gassy ** isGassy *
    KEPT.sizeInDoubt ** isInDoubt
  )
}

function setting(airShortfall, starShortfall, isMassEstimate, isStarDead, isStarGiant) {
  return (
    (1 - GREATEST_DISCOUNT) ** Math.max(airShortfall, starShortfall) *
    KEPT.estimate ** isMassEstimate *
    KEPT.deadStar ** isStarDead *
    KEPT.giantStar ** isStarGiant
  )
}

/** The formula that each branch of the network learns, as a function of that branch's features. */
export const LABELS = {
  listedZone: zoneLabel(weighListed),
  derivedZone: zoneLabel(weighEstimate(DERIVED_LIGHT_ERROR)),
  roughZone: zoneLabel(weighEstimate(ROUGH_LIGHT_ERROR)),
  surface,
  setting,
}
