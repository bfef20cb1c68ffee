import { classify } from '../../habitability/scorer.js'
import { computeLabel } from './labels.js'
import { generatePlanets } from './population.js'

const HELD_OUT = { seed: 1995, planetCount: 20_000 }

/** Generated planets that training never sees. */
export const heldOutInputs = () =>
  generatePlanets(HELD_OUT.planetCount, HELD_OUT.seed).map(({ inputs }) => inputs)

/** A label of at least this many points counts as a contender: a hit or a near miss. */
const CONTENDER_POINTS = 5

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length

/** The share of pairs that the model puts in the same order as the labels. */
function orderAgreement(results) {
  let agreeing = 0
  let pairs = 0
  for (let i = 0; i < results.length; i++) {
    for (let j = 0; j < i; j++) {
      const labelGap = results[i].label - results[j].label
      if (labelGap === 0) continue
      pairs++
      if (labelGap * (results[i].points - results[j].points) > 0) agreeing++
    }
  }
  return agreeing / pairs
}

/** How closely a scorer follows the labels on planets' resolved inputs. Errors are in points. */
export function compareWithLabels(scoreInputs, allInputs) {
  const results = allInputs.flatMap((inputs) => {
    const score = scoreInputs(inputs)
    if (score.output === null) return []
    const label = 100 * computeLabel(inputs, score)
    const points = 100 * score.output
    const isSameClass = classify(Math.round(label), score) === score.verdict
    return [{ label, points, error: Math.abs(points - label), isSameClass }]
  })
  const contenders = results.filter(({ label }) => label >= CONTENDER_POINTS)
  return {
    planets: results.length,
    meanError: mean(results.map(({ error }) => error)),
    worstError: results.reduce((worst, { error }) => Math.max(worst, error), 0),
    sameClass: mean(results.map(({ isSameClass }) => Number(isSameClass))),
    contenders: contenders.length,
    contenderMeanError: mean(contenders.map(({ error }) => error)),
    contenderOrderAgreement: orderAgreement(contenders),
  }
}
