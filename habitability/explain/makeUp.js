import { JUPITER } from '../../planet/solarSystem.js'
import { GIANT_MASS } from '../../planet/thresholds.js'
import { withMarkInWords, withUnit, wordAmount } from '../../planet/wording.js'
import { formatListed } from '../../utils/format.js'

/** In Jupiters. Above this a body can burn heavy hydrogen, as no planet of the Sun's does. */
const BURNS_DEUTERIUM = 13

function wordBeside(measure, figure, isGiant, t) {
  const value = isGiant ? figure.value / JUPITER[measure] : figure.value
  const amount = wordAmount({ ...figure, value }, t)
  return t(`insights:sizes.${measure}`, { amount, context: isGiant ? 'jupiter' : undefined })
}

/** The measured one of its radius and mass. A giant's radius says little, so its mass leads. */
function wordSize({ radius, mass }, body, t) {
  const isMassFirm = mass !== null && mass.mark !== 'estimate' && mass.mark !== 'atMost'
  const isByMass = radius === null || (isMassFirm && (radius.mark !== null || body === 'giant'))
  return isByMass
    ? wordBeside('mass', mass, mass.value >= GIANT_MASS, t)
    : wordBeside('radius', radius, body === 'giant', t)
}

function templateOf({ body, makeUp, climate, isInZone }, mass) {
  if (makeUp) return makeUp
  if (body === 'rockyOrWatery') return `${body}.${isInZone ? 'inZone' : climate}`
  const isHeavy = mass?.value > BURNS_DEUTERIUM * JUPITER.mass && mass.mark !== 'atMost'
  return body === 'giant' && isHeavy && mass.mark !== 'estimate' ? 'nearlyStar' : body
}

/** What a planet is made of, by its size and density. Null where it has neither radius nor mass. */
export function wordMakeUp({ portrait, figures }, t) {
  const { radius, mass, density } = figures
  if (radius === null && mass === null) return null
  if (portrait.makeUp === 'doubtful') {
    return t('insights:makeUp.doubtful', {
      radius: wordBeside('radius', radius ?? mass, false, t),
      mass: mass && wordBeside('mass', mass, false, t),
      context: radius === null || mass === null ? 'alone' : undefined,
    })
  }
  return t(`insights:makeUp.${templateOf(portrait, mass)}`, {
    size: wordSize(figures, portrait.body, t),
    density:
      density &&
      withMarkInWords(withUnit('density', formatListed(density.value), t), density.mark, t),
  })
}
