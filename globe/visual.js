import { temperatureK } from '../habitability/inputs.js'
import { hashText } from '../utils/random.js'

const BASE_COLORS = {
  ice: '#3b82f6',
  'temperate-rocky': '#4ade80',
  desert: '#d6a35c',
  lava: '#ef4444',
  ocean: '#0ea5e9',
  'gas-giant': '#e0b48a',
  'ice-giant': '#7dd3fc',
}

function typeOf(radius, temperature) {
  if (radius === null) return 'desert'
  if (radius > 6) return 'gas-giant'
  if (radius >= 2.5) return 'ice-giant'
  if (temperature === null) return 'desert'
  if (temperature > 1000) return 'lava'
  if (temperature < 200) return 'ice'
  if (temperature > 320) return 'desert'
  return radius > 1.6 ? 'ocean' : 'temperate-rocky'
}

/** A planet's Visual record, from its name, its resolved inputs and its atmosphere score. */
export function describeVisual(name, inputs, atmosphereScore) {
  const type = typeOf(inputs.radius, temperatureK(inputs))
  const hash = hashText(name)
  return {
    planetName: name,
    type,
    baseColor: BASE_COLORS[type],
    bands: type === 'gas-giant',
    rings: type.endsWith('giant') && hash / 2 ** 32 < 0.25,
    glow: atmosphereScore ?? 0,
    seed: hash % 65536,
  }
}
