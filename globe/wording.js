import { formatSignificant } from '../utils/format.js'
import { kindOf } from './visual.js'

/** The two lines under the globe. The radius, in Earths, is null when it is unknown. */
export function wordCaption(visual, radius, t) {
  const size = radius === null ? undefined : formatSignificant(radius, 2)
  return {
    type: t(`globe:types.${kindOf(visual)}`),
    detail: t('globe:detail', { size, context: size && 'sized' }),
  }
}

/** What a screen reader says in place of the picture. */
export function wordDescription(visual, t) {
  const look = t(`globe:looks.${kindOf(visual)}`)
  const context = visual.rings ? 'ringed' : undefined
  return t('globe:description', { name: visual.planetName, look, context })
}
