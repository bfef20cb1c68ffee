import mapValues from 'lodash/mapValues.js'

import { BRANCHES, joinBranches } from '../../habitability/model/network.js'
import { seededRandom } from '../../utils/random.js'
import { fitBranch } from './fit.js'
import { LABELS } from './labels.js'
import { generatePlanets } from './population.js'

/** The settings that give the bundled weights. */
export const RECIPE = { seed: 2014, planetCount: 60_000, starts: 14, steps: 30 }

const STORED_DECIMALS = 5

/** For each branch, the features that the planets give it, with their labels. */
function examplesFrom(planets) {
  const examples = mapValues(BRANCHES, () => [])
  const record = (label, name) => {
    return (...features) => examples[name].push({ features, label: label(...features) })
  }
  const recordParts = joinBranches(mapValues(LABELS, record))
  for (const { planet, inputs, portrait, factors } of planets) {
    recordParts(planet, inputs, portrait, factors)
  }
  return examples
}

/** Trains every branch on its label, and returns the content of a weights file. */
export function trainWeights({ seed, planetCount, starts, steps }) {
  const examples = examplesFrom(generatePlanets(planetCount, seed))
  return mapValues(BRANCHES, (branch, name) => {
    const fitted = fitBranch(branch, examples[name], { starts, steps, random: seededRandom(seed) })
    const weights = fitted.map((weight) => Number(weight.toFixed(STORED_DECIMALS)))
    return { features: branch.features, weights }
  })
}
