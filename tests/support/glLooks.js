import { describeLook } from '../../globe/look.js'
import { describeVisual } from '../../globe/visual.js'

/** A radius in Earths and a temperature in kelvin that make each type of world. */
export const TYPICAL = {
  'temperate-rocky': [1, 260],
  ocean: [2, 260],
  ice: [1, 120],
  desert: [1, 600],
  lava: [1, 1800],
  'gas-giant': [11, 900],
  'ice-giant': [4, 500],
}

export const visualOf = (name, radius, eqTempK, glow = 1) =>
  describeVisual(name, { radius, eqTempK, insolation: null }, glow)

/** A made-up planet of a type, as the scene takes it. `changes` override its Visual record. */
export function subjectOf(type, { name = 'Test b', starTeffK = 5772, ...changes } = {}) {
  const [radius, temperature] = TYPICAL[type]
  const visual = { ...visualOf(name, radius, temperature), rings: false, ...changes }
  return { visual, climate: { starTeffK, temperature } }
}

export function lookOf(type, changes) {
  const { visual, climate } = subjectOf(type, changes)
  return describeLook(visual, climate)
}
