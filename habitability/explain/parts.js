import minBy from 'lodash/minBy.js'
import sumBy from 'lodash/sumBy.js'
import upperFirst from 'lodash/upperFirst.js'

import { hasDeadStar, hasGround } from '../../planet/portrait.js'
import { RADIUS_RANGE } from '../factors.js'
import { airDrawback, starDrawback, sideOfZone } from './drawbacks.js'

const PARTS = ['zone', 'surface', 'setting']

function zoneReason({ portrait, figures }, percent) {
  const side = sideOfZone(portrait)
  if (portrait.isInZone) return figures.starlight.mark ? `${side}_estimated` : side
  return percent > 0 && (side === 'tooWarm' || side === 'tooCold') ? `${side}_near` : side
}

function surfaceReason({ portrait, inputs, figures, score }) {
  const { body, makeUp } = portrait
  if (makeUp === 'doubtful') return makeUp
  if (!hasGround(portrait)) return makeUp === 'dense' ? 'neptuneLike' : body
  if (score.sizeScore < 1) return inputs.radius < RADIUS_RANGE.low ? 'tiny' : 'large'
  return figures.radius.mark ? 'estimated' : 'full'
}

function settingReason(details) {
  const { portrait, figures, score } = details
  if (hasDeadStar(portrait)) return 'dead'
  if (portrait.star === 'giant') return 'giant'
  const [air, star] = [airDrawback(details), starDrawback(details)]
  const isAirWorse = (score.atmosphereScore ?? 0.5) < (score.stellarScore ?? 0.5)
  const drawback = isAirWorse ? air : (star ?? air)
  return drawback ?? (figures.mass?.mark === null ? 'full' : 'massEstimated')
}

const REASONS = { zone: zoneReason, surface: surfaceReason, setting: settingReason }

/** Whole percentages, each rounded up or down, that multiply to the total on a calculator. */
function wholePercents({ parts, total }) {
  const exact = PARTS.map((part) => 100 * parts[part])
  const roundings = exact.reduce(
    (lists, value) =>
      lists.flatMap((list) => [Math.floor, Math.ceil].map((round) => [...list, round(value)])),
    [[]]
  )
  return minBy(
    roundings.filter(
      ([zone, surface, setting]) => Math.round((zone * surface * setting) / 1e4) === total
    ),
    (percents) => sumBy([...percents.keys()], (index) => Math.abs(percents[index] - exact[index]))
  )
}

/**
 * What a total is made of, or null where the score has no parts. A part's `meaning` is its term and
 * then how this planet stands in it. `cost` is a sentence on the lowest part, but for a total of 0,
 * where the insights have said it already.
 */
export function explainParts(details, t) {
  if (details.score.parts === null) return null
  const percents = wholePercents(details.score)
  const lowest = Math.min(...percents)
  const reasonOf = (part, percent) =>
    t(`habitability:reasons.${part}.${REASONS[part](details, percent)}`)
  const parts = PARTS.map((part, index) => {
    const percent = percents[index]
    const reason = reasonOf(part, percent)
    return {
      part,
      label: t(`habitability:parts.${part}`),
      percent,
      isCostliest: percent === lowest && percent < 100,
      reason,
      meaning: `${t(`terms:parts.${part}`)} ${upperFirst(reason)}.`,
    }
  })
  const [first, second] = parts.filter((one) => one.isCostliest).map(({ reason }) => reason)
  const form = second ? 'two' : first ? 'one' : 'none'
  const cost = details.score.total > 0 ? t(`habitability:cost.${form}`, { first, second }) : null
  return { parts, cost }
}
