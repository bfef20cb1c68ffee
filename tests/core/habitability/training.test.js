import { computeFactors } from '../../../habitability/factors.js'
import { createScorer } from '../../../habitability/scorer.js'
import { compareWithLabels } from '../../../scripts/training/evaluate.js'
import { computeLabel } from '../../../scripts/training/labels.js'
import { generatePlanets } from '../../../scripts/training/population.js'
import { solvePositiveDefinite } from '../../../scripts/training/solve.js'
import { trainWeights } from '../../../scripts/training/trainWeights.js'
import { EARTH, inputsOf } from './support.js'

const labelOf = (change) => {
  const inputs = inputsOf({ ...EARTH, st_teff: 5780, pl_insol: 0.63, ...change })
  return computeLabel(inputs, computeFactors(inputs))
}

test('a label is the chance of the zone times the chance of a surface, less a discount', () => {
  expect(labelOf({})).toBeCloseTo(1, 2)
  expect(labelOf({ pl_insol: 1.107 })).toBeCloseTo(0.8 * 0.991 + 0.2 * 0.5, 2)
  expect(labelOf({ pl_insol: 1.776 })).toBeCloseTo(0.8 * 0.5, 2)
  expect(labelOf({ pl_rade: 2.3, pl_bmasse: 6 })).toBeCloseTo(0.5, 2)
  expect(labelOf({ pl_bmasse: 20 })).toBeCloseTo(0.85, 2)
})

test('the solver inverts a positive definite matrix', () => {
  const lowerTriangle = [
    [4, 0, 0],
    [2, 5, 0],
    [-2, 1, 6],
  ]
  const solution = solvePositiveDefinite(lowerTriangle, [2, 15, 18])
  expect(solution).toEqual([1, 2, 3].map((value) => expect.closeTo(value)))
})

test('a seed fixes the weights', () => {
  const train = (seed) => trainWeights({ seed, planetCount: 100, starts: 2, steps: 3 })
  expect(train(1)).toEqual(train(1))
  expect(train(1)).not.toEqual(train(2))
})

test('a short training already follows the labels far better than the weighted mean', () => {
  const unseen = generatePlanets(500, 2).map(({ inputs }) => inputs)
  const errorOf = (weights) =>
    compareWithLabels(createScorer(weights).scoreInputs, unseen).meanError
  expect(errorOf(trainWeights({ seed: 1, planetCount: 1000, starts: 1, steps: 30 }))).toBeLessThan(
    2
  )
  expect(errorOf(null)).toBeGreaterThan(20)
})
