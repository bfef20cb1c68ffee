import minBy from 'lodash/minBy.js'
import upperFirst from 'lodash/upperFirst.js'

import { computeFactors } from '../factors.js'
import { temperatureK } from '../../planet/inputs.js'
import { FEWEST_KEY_INPUTS, HABITABLE_FACTOR } from '../scorer.js'
import { wordDistinction } from './distinction.js'
import { wordAge, wordAmount, wordTemperature } from './quantities.js'
import { assessFactors, climateOf, GOOD } from './standings.js'

/** The factors that the class depends on. Each gets a sentence of its own. */
const DECIDING_FACTORS = ['temperature', 'size']

const isDeciding = ({ factor }) => DECIDING_FACTORS.includes(factor)

/** Unknown deciding factors count against a planet, though less than a known fault does. */
function withUnknowns(standings) {
  const isUnknown = (name) => !standings.some(({ factor }) => factor === name)
  const unknown = (factor) => ({ factor, kind: 'unknown', strength: 0 })
  return [...standings, ...DECIDING_FACTORS.filter(isUnknown).map(unknown)]
}

/** A factor that can keep a planet out of the top class outranks a lower bar that cannot. */
function findWeakest(standings) {
  const barriers = standings.filter((one) => isDeciding(one) && one.strength <= HABITABLE_FACTOR)
  return minBy(barriers.length > 0 ? barriers : standings, 'strength')
}

function wordHeadline(standings, { planet }, t) {
  const age = planet.starAgeGyr === null ? null : wordAge(planet.starAgeGyr, t)
  const clause = (role, { factor, kind }) =>
    t(`habitability:insights.${factor}.${kind}.${role}`, { age })
  const sentence = (form, first, second) =>
    upperFirst(t(`habitability:insights.headline.${form}`, { first, second }))

  const weakest = findWeakest(standings)
  if (weakest.strength >= GOOD) {
    return sentence('and', ...standings.filter(isDeciding).map((one) => clause('asset', one)))
  }
  const others = standings.filter((one) => one !== weakest)
  const drawback = clause('drawback', weakest)
  // Every asset has a bar that is all but full, so the one that matters most is the strongest.
  const strongest = others.find(({ isAsset }) => isAsset)
  if (strongest) return sentence('but', clause('asset', strongest), drawback)
  // Deep gas only repeats that the planet is too large.
  const nextWeakest = findWeakest(
    others.filter((one) => one.strength < GOOD && one.kind !== 'deep')
  )
  if (!nextWeakest) return sentence('alone', drawback)
  return sentence('and', drawback, clause('drawback', nextWeakest))
}

function sizeFigures({ inputs, radius, sizeByMass }, bar, t) {
  const measure = sizeByMass ? 'mass' : 'width'
  const amount = wordAmount(sizeByMass ?? radius, t)
  // Only a planet that could have an ocean is said to.
  const context = climateOf(temperatureK(inputs) ?? Infinity)
  return { size: t(`habitability:insights.figures.${measure}`, { amount }), context }
}

function temperatureFigures({ inputs, light, isScoredByTemperature }, bar, t) {
  const amount = light && wordAmount(light, t)
  const temperature = inputs.eqTempK && wordTemperature(inputs.eqTempK, t)
  const isToldByTemperature =
    isScoredByTemperature && (bar === 0 || inputs.isStarlightFromTemperature)
  const measure = isToldByTemperature ? 'temperature' : 'light'
  const warmth = t(`habitability:insights.figures.${measure}`, { amount, temperature })
  // A full bar beside a place outside the zone needs a word of explanation.
  return { warmth, amount, temperature, context: bar >= GOOD ? 'fullBar' : undefined }
}

const FIGURES_OF = { temperature: temperatureFigures, size: sizeFigures }

function wordDetails(standings, evidence, t) {
  return standings
    .filter(isDeciding)
    .sort((one, other) => one.strength - other.strength)
    .map(({ factor, kind, bar }) =>
      t(`habitability:insights.${factor}.${kind}.detail`, FIGURES_OF[factor](evidence, bar, t))
    )
}

function wordGaps({ planet, inputs }, t) {
  const gaps = [
    inputs.radius === null && 'size',
    planet.insolationEarth === null && planet.eqTempK === null && 'warmth',
    inputs.starTeffK === null && 'star',
  ].filter(Boolean)
  const [first, second, third] = gaps.map((gap) => t(`habitability:insights.gaps.${gap}`))
  const form = third ? 'three' : 'two'
  return [
    t(`habitability:insights.gaps.${form}`, { first, second, third }),
    t('habitability:insights.gaps.rule'),
  ]
}

const MOST_INSIGHTS = 4

/**
 * Two to four sentences on a planet: its strongest and weakest factor, its warmth and size in
 * everyday terms, and what sets it apart. Without enough data, the first says what is missing.
 */
export function wordInsights(evidence, t) {
  const { inputs } = evidence
  const standings = assessFactors(evidence, computeFactors(inputs))
  const opening =
    inputs.knownKeyInputs < FEWEST_KEY_INPUTS
      ? wordGaps(evidence, t)
      : [wordHeadline(withUnknowns(standings), evidence, t)]
  return [...opening, ...wordDetails(standings, evidence, t), wordDistinction(evidence, t)]
    .filter(Boolean)
    .slice(0, MOST_INSIGHTS)
}
