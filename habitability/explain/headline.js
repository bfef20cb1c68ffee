import minBy from 'lodash/minBy.js'

import { withArticle } from '../../localization/phrases.js'
import { hasDeadStar, hasGround } from '../../planet/portrait.js'
import { atmosphereLimiter, RADIUS_RANGE, starLimiter } from '../factors.js'

/** A factor below this is worth a word of caution. */
const GOOD = 0.9

// Of two drawbacks the graver is told. Warmth and size decide the class, so they come first.
const GRAVITY = { rulesOut: 0, serious: 1, mild: 2 }

const drawback = (clause, gravity, score = 0) => ({ drawback: clause, rank: gravity + score })

function warmthStanding({ portrait }) {
  const { climate, isInZone, isWarmthDoubtful } = portrait
  if (climate === 'temperate') return { asset: 'inZone' }
  if (isInZone) return { asset: 'inZone', ...drawback(climate, GRAVITY.serious, GOOD) }
  return drawback(isWarmthDoubtful ? 'doubtful' : climate, GRAVITY.rulesOut)
}

function sizeStanding({ portrait, inputs, score: { sizeScore } }) {
  const { body, makeUp } = portrait
  // Its name already says that its size is unknown.
  if (body === 'unknown') return {}
  if (!hasGround(portrait)) {
    return drawback(makeUp === 'dense' || makeUp === 'light' ? makeUp : body, GRAVITY.rulesOut)
  }
  if (makeUp === 'light') return drawback('light', GRAVITY.serious, sizeScore)
  const asset = body === 'rocky' ? 'rocky' : undefined
  if (asset && sizeScore >= GOOD) return { asset }
  const clause = inputs.radius < RADIUS_RANGE.low ? 'tiny' : 'large'
  return { asset, ...drawback(clause, GRAVITY.serious, sizeScore) }
}

function atmosphereStanding({ portrait, inputs, score: { atmosphereScore } }) {
  if (!hasGround(portrait) || atmosphereScore === null || atmosphereScore >= GOOD) return {}
  return drawback(atmosphereLimiter(inputs), GRAVITY.mild, atmosphereScore)
}

function starStanding({ portrait, inputs, score: { stellarScore } }) {
  const { star } = portrait
  if (hasDeadStar(portrait)) return drawback('dead', GRAVITY.serious)
  if (star === 'giant' || star === 'brownDwarf') return drawback(star, GRAVITY.serious)
  if (stellarScore === null || stellarScore >= GOOD) return {}
  const limiter = star === 'redDwarf' ? star : starLimiter(inputs)
  return drawback(limiter, GRAVITY.mild, stellarScore)
}

const STANDINGS = {
  size: sizeStanding,
  temperature: warmthStanding,
  atmosphere: atmosphereStanding,
  star: starStanding,
}

/** What the planet is, then its strongest factor against its weakest. */
export function wordHeadline(details, t) {
  const { portrait } = details
  if (portrait.makeUp === 'doubtful') return t('insights:headline.doubtful')

  const context = hasGround(portrait) ? 'ground' : undefined
  const clause = (factor, name) => t(`insights:clauses.${factor}.${name}`, { context })
  const kind = withArticle(t(`portrait:kinds.${portrait.kind}`))
  const sentence = (form, first, second) => t(`insights:headline.${form}`, { kind, first, second })

  const standings = Object.entries(STANDINGS).map(([factor, of]) => ({ factor, ...of(details) }))
  const weakest = minBy(standings, 'rank')
  const assets = standings.filter((one) => one.asset && one !== weakest).reverse()
  const [strongest, nextStrongest] = assets.map(({ factor, asset }) => clause(factor, asset))
  if (!weakest) return sentence(nextStrongest ? 'and' : 'alone', strongest, nextStrongest)

  const wordDrawback = (one) => clause(one.factor, one.drawback)
  if (strongest) return sentence('but', strongest, wordDrawback(weakest))
  const [size, warmth] = standings
  return size.drawback
    ? sentence('and', wordDrawback(size), wordDrawback(warmth))
    : sentence('alone', wordDrawback(weakest))
}
