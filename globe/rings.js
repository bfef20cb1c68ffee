import { KELVIN } from '../planet/thresholds.js'
import { blend, fromHex, lighten, shareBetween, vary } from './color.js'

const ICE = fromHex('#e8d8bc')
const PALE_DUST = fromHex('#86644a')
const DARK_DUST = fromHex('#241c1a')

/** Rings are all ice up to this share of the temperature at which the last of it is gone. */
const ALL_ICE = 0.8

const icinessOf = ({ climate, temperatureK }) =>
  climate === 'frozen' ? shareBetween(temperatureK, KELVIN.frozen, ALL_ICE * KELVIN.frozen) : 0

/** Bright ice where the planet is known to be cold enough for it, and elsewhere dark dust. */
export function ringTraits({ base, between, portrait }) {
  const ringIce = icinessOf(portrait)
  const dust = (color) => vary(color, { hue: between(-12, 8), saturation: between(0.6, 1.2) })
  const paleIce = lighten(blend(base, ICE, 0.6), 0.3)
  const darkIce = vary(base, { hue: between(-20, 20), saturation: 0.8, brightness: 0.68 })
  return {
    ringIce,
    ringInner: between(1.22, 1.36),
    ringOuter: between(1.85, 2.05),
    ringGapAt: between(0.52, 0.72),
    ringPale: blend(dust(PALE_DUST), paleIce, ringIce),
    ringDark: blend(dust(DARK_DUST), darkIce, ringIce),
  }
}
