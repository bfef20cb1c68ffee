import clamp from 'lodash/clamp.js'

// A colour is [red, green, blue], each from 0 to 1, as a screen shows it.

export const fromHex = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)

export const toCss = (color) => `rgb(${color.map((part) => Math.round(part * 255)).join(', ')})`

export const blend = (from, to, share) => from.map((part, i) => part + (to[i] - part) * share)

export const lighten = (color, share) => blend(color, [1, 1, 1], share)

/** A relative of a colour: its hue turned by degrees, its saturation and brightness scaled. */
export function vary(color, { hue = 0, saturation = 1, brightness = 1 }) {
  const grey = (color[0] + color[1] + color[2]) / 3
  const angle = (hue * Math.PI) / 180
  return color.map((part, i) => {
    const across = (color[(i + 2) % 3] - color[(i + 1) % 3]) / Math.sqrt(3)
    const tint = (part - grey) * Math.cos(angle) + across * Math.sin(angle)
    return clamp((grey + tint * saturation) * brightness, 0, 1)
  })
}

/** Which way round the hues deepens a colour toward violet: up from a blue, down from a red. */
export const towardViolet = ([red, green]) => (green > red ? 1 : -1)

/** How far a value has gone from one bound to another, from 0 to 1. */
export const shareBetween = (value, from, to) => clamp((value - from) / (to - from), 0, 1)

/** The colour at a temperature, among stops that run from cool to hot. */
export function colorAt(stops, kelvin) {
  const index = stops.findIndex(
    (stop, i) => i === stops.length - 1 || (i > 0 && kelvin <= stop.kelvin)
  )
  const [cooler, hotter] = stops.slice(index - 1)
  return blend(cooler.color, hotter.color, shareBetween(kelvin, cooler.kelvin, hotter.kelvin))
}

const SUNLIGHT = [1, 0.99, 0.97]

/** Paler than the stars themselves, as an eye adapts: ice stays blue under a red dwarf. */
const STARLIGHT = [
  { kelvin: 2500, color: [1.04, 0.95, 0.86] },
  { kelvin: 4000, color: [1.02, 0.98, 0.93] },
  { kelvin: 5800, color: SUNLIGHT },
  { kelvin: 7500, color: [0.93, 0.96, 1] },
  { kelvin: 12000, color: [0.82, 0.9, 1] },
]

export const starlight = (starTeffK) =>
  starTeffK === null ? SUNLIGHT : colorAt(STARLIGHT, starTeffK)
