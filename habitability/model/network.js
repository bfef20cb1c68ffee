import chunk from 'lodash/chunk.js'
import mapValues from 'lodash/mapValues.js'

import { FEATURES, readSetting, readSurface, readZone, zoneBranchOf } from './features.js'

const { exp } = Math

/**
 * The classifier is a product of three small networks, each answering one question. A giant
 * therefore scores nothing however mild its orbit, and the card can show each answer. Which of the
 * zone's branches answers depends on how well the starlight is known.
 */
export const BRANCHES = {
  listedZone: { features: FEATURES.zone, units: 9 },
  derivedZone: { features: FEATURES.zone, units: 9 },
  roughZone: { features: FEATURES.zone, units: 9 },
  surface: { features: FEATURES.surface, units: 9 },
  setting: { features: FEATURES.setting, units: 2 },
}

/** A unit has a bias, and a weight for each of its branch's five features. */
export const UNIT_SIZE = 6

// No trained weight comes near this, and below it no sum can overflow.
const LARGEST_WEIGHT = 1000

/**
 * One branch, as a function from its features to a share between 0 and 1. Each unit is a ReLU that
 * adds a cost, and the share is e^−cost. So nothing can gain, and a planet whose features are all 0
 * keeps exactly 1 while no bias is positive.
 *
 * It runs for every planet, and Hermes has no compiler. So the sum is written out, and the last two
 * features, which are flags, are added into the biases beforehand.
 */
export function createBranch(weights) {
  const unitsUnder = (first, second) =>
    chunk(weights, UNIT_SIZE).map(([bias, a, b, c, ifFirst, ifSecond]) => ({
      bias: bias + first * ifFirst + second * ifSecond,
      a,
      b,
      c,
    }))
  const unitsByFlags = [unitsUnder(0, 0), unitsUnder(1, 0), unitsUnder(0, 1), unitsUnder(1, 1)]
  const count = weights.length / UNIT_SIZE
  return (a, b, c, firstFlag, secondFlag) => {
    const units = unitsByFlags[firstFlag + 2 * secondFlag]
    let cost = 0
    for (let i = 0; i < count; i++) {
      const unit = units[i]
      const sum = unit.bias + unit.a * a + unit.b * b + unit.c * c
      if (sum > 0) cost += sum
    }
    return exp(-cost)
  }
}

const isWeight = (value) => typeof value === 'number' && Math.abs(value) < LARGEST_WEIGHT

function fits(stored, { features, units }) {
  return (
    JSON.stringify(stored?.features) === JSON.stringify(features) &&
    Array.isArray(stored.weights) &&
    stored.weights.length === units * UNIT_SIZE &&
    stored.weights.every(isWeight)
  )
}

/** Just short of the habitable total, so that no planet outside its zone is called temperate. */
const MOST_OUTSIDE_ZONE = 0.59

/** Gives the three parts of a score, from a function of five features for each of the BRANCHES. */
export const joinBranches = (branches) => (planet, inputs, portrait, factors) => {
  const zone = readZone(branches[zoneBranchOf(planet, inputs)], planet, inputs, portrait, factors)
  return {
    zone: portrait.isInZone || zone < MOST_OUTSIDE_ZONE ? zone : MOST_OUTSIDE_ZONE,
    surface: readSurface(branches.surface, planet, inputs, portrait, factors),
    setting: readSetting(branches.setting, planet, portrait, factors),
  }
}

/**
 * Turns the content of a weights file into a function from a planet to the three parts of its
 * score. Gives null unless the weights are whole and were trained for these features.
 */
export function loadNetwork(stored) {
  if (!Object.keys(BRANCHES).every((name) => fits(stored?.[name], BRANCHES[name]))) return null
  return joinBranches(mapValues(BRANCHES, (_, name) => createBranch(stored[name].weights)))
}
