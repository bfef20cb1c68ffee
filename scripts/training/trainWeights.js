import { FEATURE_NAMES, writeFeatures } from '../../habitability/model/features.js'
import { BRANCHES } from '../../habitability/model/network.js'
import { seededRandom } from '../../utils/random.js'
import { fitBranch } from './fit.js'
import { LABEL_PARTS } from './labels.js'
import { generatePlanets } from './population.js'

/** The settings that give the bundled weights. */
export const RECIPE = { seed: 2014, planetCount: 30_000, starts: 8, steps: 200 }

const STORED_DECIMALS = 5

/** Trains every branch on its part of the label, and returns the content of a weights file. */
export function trainWeights({ seed, planetCount, starts, steps }) {
  const planets = generatePlanets(planetCount, seed).map(({ inputs, factors }) => ({
    inputs,
    factors,
    features: writeFeatures(new Float64Array(FEATURE_NAMES.length), inputs, factors),
  }))
  const trained = Object.entries(BRANCHES).map(([name, branch]) => {
    const examples = planets.map(({ inputs, factors, features }) => ({
      features,
      label: LABEL_PARTS[name](inputs, factors),
    }))
    const fitted = fitBranch(branch, examples, { starts, steps, random: seededRandom(seed) })
    const weights = fitted.map((weight) => Number(weight.toFixed(STORED_DECIMALS)))
    return [name, { features: branch.features, weights }]
  })
  return Object.fromEntries(trained)
}
