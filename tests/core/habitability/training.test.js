import { createScorer } from '../../../habitability/scorer.js'
import { compareWithLabels, scoreByLabels } from '../../../scripts/training/evaluate.js'
import { generatePlanets, prepareRow } from '../../../scripts/training/population.js'
import { solvePositiveDefinite } from '../../../scripts/training/solve.js'
import { trainWeights } from '../../../scripts/training/trainWeights.js'
import { EARTH } from './support.js'

const labelOf = (change) => {
  const { planet, inputs, portrait } = prepareRow({ ...EARTH, st_teff: 5780, ...change })
  return scoreByLabels(planet, inputs, portrait).output
}

test.each([
  ['Earth', {}, 1],
  ['the conservative zone’s edge', { pl_insol: 1.107 }, 1],
  ['the optimistic zone’s warm edge', { pl_insol: 1.776 }, 0.73],
  ['its cold edge', { pl_insol: 0.32 }, 0.73],
  ['one error outside it', { pl_insol: 1.776 * Math.exp(0.13) }, 0.73 * 0.317],
  ['an even chance of a watery surface', { pl_rade: 2.25, pl_bmasse: 7 }, 0.5 * 0.92],
  ['no atmosphere', { pl_orbeccen: 1 }, 0.88],
])('the label of %s is as documented', (_, change, label) => {
  expect(labelOf(change)).toBeCloseTo(label, 2)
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
  const unseen = generatePlanets(500, 2)
  const errorOf = (weights) =>
    compareWithLabels(createScorer(weights).scorePlanet, unseen).meanError
  expect(errorOf(trainWeights({ seed: 1, planetCount: 1000, starts: 1, steps: 10 }))).toBeLessThan(
    2
  )
  expect(errorOf(null)).toBeGreaterThan(20)
})
