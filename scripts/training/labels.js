import { habitableZone } from '../../planet/zone.js'

// Errors and spreads are standard deviations of a natural logarithm: 0.2 is about 20%.
const STARLIGHT_ERROR = 0.2
const ROUGH_STARLIGHT_ERROR = 0.37
const TEMPERATURE_ERROR = 0.12
const RADIUS_SPREAD = 0.12

/** What the optimistic zone is worth beside the conservative one. */
const OPTIMISTIC_WORTH = 0.8
/** Equilibrium temperatures outside these rule out liquid water, whatever the starlight says. */
const BEARABLE_K = { lowest: 120, highest: 440 }
/** The radii at which a surface with air above it is an even chance. */
const SOLID_RADIUS = { lowest: 0.4, highest: 2.3 }
/** The share of the label that the worst star costs, and likewise the worst atmosphere. */
const GREATEST_DISCOUNT = 0.15

// What stands for a question that the archive cannot answer.
const CHANCE_OF_UNKNOWN_ZONE = 0.05
const CHANCE_OF_UNKNOWN_SURFACE = 0.1
const UNKNOWN_FACTOR = 0.5

/** The normal distribution function, by a logistic curve that is within 0.0002 of it. */
const normalBelow = (z) => 1 / (1 + Math.exp(-1.5976 * z - 0.070566 * z ** 3))

/** The chance that a value, measured with a log-normal error, truly lies between two bounds. */
function chanceBetween(value, error, lowest, highest) {
  const [low, high] = [lowest, highest].map((bound) => Math.log(bound / value) / error)
  // Subtracting within the nearer tail keeps the digits of a tiny chance.
  return low > 0 ? normalBelow(-low) - normalBelow(-high) : normalBelow(high) - normalBelow(low)
}

function inZone({ starlight, starTeffK }, error) {
  if (starlight === null) return CHANCE_OF_UNKNOWN_ZONE
  const chanceIn = ({ inner, outer }) => chanceBetween(starlight, error, outer, inner)
  const { optimistic, conservative } = habitableZone(starTeffK)
  return OPTIMISTIC_WORTH * chanceIn(optimistic) + (1 - OPTIMISTIC_WORTH) * chanceIn(conservative)
}

const zone = (inputs) => inZone(inputs, STARLIGHT_ERROR)
const roughZone = (inputs) => inZone(inputs, ROUGH_STARLIGHT_ERROR)

function climate({ eqTempK }) {
  if (eqTempK === null) return 1
  return chanceBetween(eqTempK, TEMPERATURE_ERROR, BEARABLE_K.lowest, BEARABLE_K.highest)
}

function surface({ radius }) {
  if (radius === null) return CHANCE_OF_UNKNOWN_SURFACE
  return chanceBetween(radius, RADIUS_SPREAD, SOLID_RADIUS.lowest, SOLID_RADIUS.highest)
}

function setting(inputs, { atmosphereScore, stellarScore }) {
  const kept = (factor) => 1 - GREATEST_DISCOUNT * (1 - (factor ?? UNKNOWN_FACTOR))
  return kept(atmosphereScore) * kept(stellarScore)
}

/** The part of the label that each branch of the network learns, from inputs and factors. */
export const LABEL_PARTS = { zone, roughZone, climate, surface, setting }

/** A planet's soft label, from 0 to 1. */
export const computeLabel = (inputs, factors) =>
  (inputs.isStarlightRough ? roughZone : zone)(inputs) *
  climate(inputs) *
  surface(inputs) *
  setting(inputs, factors)
