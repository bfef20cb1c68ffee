import minBy from 'lodash/minBy.js'

import { withArticle } from '../../localization/phrases.js'
import { hasDeadStar, hasGround } from '../../planet/portrait.js'
import { RADIUS_RANGE } from '../factors.js'
import { airDrawback, starDrawback } from './drawbacks.js'

/** A factor below this is worth a word of caution. */
const GOOD = 0.9

// Of two drawbacks the graver is told. Warmth and size decide the class, so they come first.
const SEVERITY = { rulesOut: 0, serious: 1, mild: 2 }

const drawback = (clause, severity, score = 0) => ({ drawback: clause, rank: severity + score })

function warmthClauses({ portrait }) {
  const { climate, isInZone, isWarmthDoubtful } = portrait
  if (climate === 'temperate') return { asset: 'inZone' }
  if (isInZone) return { asset: 'inZone', ...drawback(climate, SEVERITY.serious, GOOD) }
  return drawback(isWarmthDoubtful ? 'doubtful' : climate, SEVERITY.rulesOut)
}

function sizeClauses({ portrait, inputs, score: { sizeScore } }) {
  const { body, makeUp } = portrait
  // Its name already says that its size is unknown.
  if (body === 'unknown') return {}
  if (!hasGround(portrait)) {
    return drawback(makeUp === 'dense' || makeUp === 'light' ? makeUp : body, SEVERITY.rulesOut)
  }
  if (makeUp === 'light') return drawback('light', SEVERITY.serious, sizeScore)
  const asset = body === 'rocky' ? 'rocky' : undefined
  if (asset && sizeScore >= GOOD) return { asset }
  const clause = inputs.radius < RADIUS_RANGE.low ? 'tiny' : 'large'
  return { asset, ...drawback(clause, SEVERITY.serious, sizeScore) }
}

function atmosphereClauses(details) {
  const { atmosphereScore } = details.score
  if (!hasGround(details.portrait) || atmosphereScore === null || atmosphereScore >= GOOD) return {}
  return drawback(airDrawback(details), SEVERITY.mild, atmosphereScore)
}

function starClauses(details) {
  const { portrait, score } = details
  const { star } = portrait
  if (hasDeadStar(portrait)) return drawback('dead', SEVERITY.serious)
  if (star === 'giant' || star === 'brownDwarf') return drawback(star, SEVERITY.serious)
  if (score.stellarScore === null || score.stellarScore >= GOOD) return {}
  return drawback(starDrawback(details), SEVERITY.mild, score.stellarScore)
}

/** Each gives the clause for a factor's `asset`, for its `drawback` with a `rank`, both or neither. */
const CLAUSES_OF = {
  size: sizeClauses,
  temperature: warmthClauses,
  atmosphere: atmosphereClauses,
  star: starClauses,
}

/** What the planet is, then its strongest factor against its weakest. */
export function wordHeadline(details, t) {
  const { portrait } = details
  if (portrait.makeUp === 'doubtful') return t('insights:headline.doubtful')

  const context = hasGround(portrait) ? 'ground' : undefined
  const clause = (factor, name) => t(`insights:clauses.${factor}.${name}`, { context })
  const kind = withArticle(t(`portrait:kinds.${portrait.kind}`))
  const sentence = (form, first, second) => t(`insights:headline.${form}`, { kind, first, second })

  const factors = Object.entries(CLAUSES_OF).map(([factor, of]) => ({ factor, ...of(details) }))
  const weakest = minBy(factors, 'rank')
  const assets = factors.filter((one) => one.asset && one !== weakest).reverse()
  const [strongest, nextStrongest] = assets.map(({ factor, asset }) => clause(factor, asset))
  if (!weakest) return sentence(nextStrongest ? 'and' : 'alone', strongest, nextStrongest)

  const wordDrawback = (one) => clause(one.factor, one.drawback)
  if (strongest) return sentence('but', strongest, wordDrawback(weakest))
  const [size, warmth] = factors
  return size.drawback
    ? sentence('and', wordDrawback(size), wordDrawback(warmth))
    : sentence('alone', wordDrawback(weakest))
}
