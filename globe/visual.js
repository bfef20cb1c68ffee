import { temperatureK } from '../planet/inputs.js'
import { hashText } from '../utils/random.js'

const RINGED_SHARE = 0.25
const HASH_RANGE = 2 ** 32
const SEED_RANGE = 2 ** 16
const LITTLE_KNOWN_COLOR = '#8e8c8a'

/** The globe's whole palette grows from one of these, so it agrees with the dot in the list. */
const COLORS = {
  ice: ['#2f6bdc', '#2a70d4', '#2562d6', '#3470e6', '#2458c8'],
  'temperate-rocky': ['#4f9d55', '#6fa04a', '#3f9a6a', '#86a04c', '#479447'],
  ocean: ['#1486cc', '#1294c6', '#1c78c8', '#14a0c4', '#188ed8'],
  desert: ['#d6a35c', '#cf8350', '#dcb488', '#c4704a', '#d2975f', '#c89878', '#d98a48'],
  lava: ['#ef3b24', '#f2441d', '#e62e28', '#f04c22', '#ea3420'],
  'ice-giant': ['#7cc8e8', '#86d6d6', '#6aa4ee', '#8fa6ee', '#70c8cc', '#5a8ce6', '#5eb4e4'],
}

/** Gas giants take the colour of whatever condenses at their temperature. */
const GAS_GIANT_CLOUDS = [
  { name: 'ammonia', belowK: 150, colors: ['#d2a06c', '#d6aa70', '#c98e60', '#cfa078'] },
  { name: 'water', belowK: 350, colors: ['#e0c89c', '#dcb99c', '#dfbf94', '#d8bc98'] },
  { name: 'clear', belowK: 800, colors: ['#7f9bd4', '#7c8fd0', '#76a0c8', '#8f94d2'] },
  { name: 'alkali', belowK: 1400, colors: ['#b08494', '#9a84ac', '#ba8480', '#a67c8c'] },
  { name: 'silicate', belowK: Infinity, colors: ['#dc8648', '#e09a48', '#d0744c', '#d88c5c'] },
]

/** A giant with no temperature was found far from its star, so it is drawn cold. */
function gasGiantColors(temperature) {
  let index = 0
  if (temperature !== null) while (temperature >= GAS_GIANT_CLOUDS[index].belowK) index++
  return GAS_GIANT_CLOUDS[index].colors
}

/** The type of world, or null when too little is known to tell. */
function typeOf(radius, temperature) {
  if (radius === null) return null
  if (radius > 6) return 'gas-giant'
  if (radius >= 2.5) return 'ice-giant'
  if (temperature === null) return null
  if (temperature > 1000) return 'lava'
  if (temperature < 200) return 'ice'
  if (temperature > 320) return 'desert'
  return radius > 1.6 ? 'ocean' : 'temperate-rocky'
}

/** A planet's Visual record, from its name, its resolved inputs and its atmosphere score. */
export function describeVisual(name, inputs, atmosphereScore) {
  const temperature = temperatureK(inputs)
  const type = typeOf(inputs.radius, temperature)
  const isGasGiant = type === 'gas-giant'
  const colors = isGasGiant ? gasGiantColors(temperature) : COLORS[type]
  const hash = hashText(name)
  const seed = hash % SEED_RANGE
  return {
    planetName: name,
    type: type ?? 'desert',
    baseColor: type === null ? LITTLE_KNOWN_COLOR : colors[seed % colors.length],
    bands: isGasGiant,
    rings: (isGasGiant || type === 'ice-giant') && hash < RINGED_SHARE * HASH_RANGE,
    glow: atmosphereScore ?? 0,
    seed,
  }
}

/** Whether the grey desert stands in for a planet whose size or temperature is unknown. */
export const isLittleKnown = (visual) => visual.baseColor === LITTLE_KNOWN_COLOR

/** The type to tell people: 'unknown' where the grey desert only stands in. */
export const kindOf = (visual) => (isLittleKnown(visual) ? 'unknown' : visual.type)
