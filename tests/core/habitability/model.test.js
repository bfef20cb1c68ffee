import * as fc from 'fast-check'

import { computeFactors } from '../../../habitability/factors.js'
import { FEATURE_NAMES, writeFeatures } from '../../../habitability/model/features.js'
import { MODEL_VERSION, scoreInputs } from '../../../habitability/score.js'
import { createScorer } from '../../../habitability/scorer.js'
import weights from '../../../habitability/model/weights.json' with { type: 'json' }
import { compareWithLabels, heldOutInputs } from '../../../scripts/training/evaluate.js'
import { holds } from '../../support/property.js'
import { EARTH, inputsOf, logBetween, nearMissRow, scoreOf, wildRow } from './support.js'

const RUNS = 2000

describe('properties', () => {
  test('any mix of missing and extreme inputs gives null or an integer from 0 to 100', () => {
    const TOTALS = [null, ...Array(101).keys()]
    holds(
      fc.property(wildRow, (row) => {
        const { total, verdict, output, ...factors } = scoreOf(row)
        expect(TOTALS).toContain(total)
        expect(verdict === 'unknown').toBe(total === null)
        expect(Object.values(factors).filter((factor) => !(factor >= 0 && factor <= 1))).toEqual([])
      }),
      RUNS
    )
  })

  test.each(
    'pl_rade pl_bmasse pl_insol pl_eqt pl_orbsmax pl_orbeccen st_teff st_rad st_age'.split(' ')
  )('a 2%% change in %s moves the total by at most 10', (column) => {
    holds(
      fc.property(nearMissRow, fc.constantFrom(0.98, 1.02), (row, change) => {
        const changed = { ...row, [column]: row[column] && row[column] * change }
        const crossesAtmosphereStep = inputsOf(row).radius > 2.5 !== inputsOf(changed).radius > 2.5
        fc.pre(!crossesAtmosphereStep)
        return Math.abs(scoreOf(changed).total - scoreOf(row).total) <= 10
      }),
      RUNS
    )
  })

  test('above 1.6 Earth radii, growing gains a point at most', () => {
    holds(
      fc.property(nearMissRow, logBetween(1.6, 4), logBetween(1, 8), (row, radius, growth) => {
        const totalAt = (pl_rade) => scoreOf({ ...row, pl_rade }).total
        return totalAt(radius * growth) - totalAt(radius) <= 1
      }),
      RUNS
    )
  })

  test('the unrounded output still orders planets that all score 0', () => {
    const outputs = [5, 20, 100].map((pl_insol) => scoreOf({ ...EARTH, pl_insol }).output)
    expect(outputs[0]).toBeLessThan(0.005)
    expect(outputs[1]).toBeLessThan(outputs[0])
    expect(outputs[2]).toBeLessThan(outputs[1])
  })
})

test('a missing value raises its flag, and a factor of 0 does not', () => {
  const featuresOf = (row) => {
    const values = writeFeatures([], inputsOf(row), computeFactors(inputsOf(row)))
    return Object.fromEntries(FEATURE_NAMES.map((name, slot) => [name, values[slot]]))
  }
  const [unknown, giant] = [featuresOf({}), featuresOf({ pl_rade: 11 })]
  expect(unknown).toMatchObject({ radiusMissing: 1, sizeScoreMissing: 1 })
  expect(giant).toMatchObject({ radiusMissing: 0, sizeScoreMissing: 0 })
  expect(unknown.sizeScore).toBeGreaterThan(giant.sizeScore)
})

describe('the bundled weights', () => {
  test('load, and take under 20 KB', () => {
    expect(MODEL_VERSION).toMatch(/^network-/)
    expect(JSON.stringify(weights).length).toBeLessThan(20_000)
  })

  test('follow the labels on held-out planets', () => {
    const fit = compareWithLabels(scoreInputs, heldOutInputs().slice(0, 5000))
    expect(fit.worstError).toBeLessThan(2.5)
    expect(fit.contenderMeanError).toBeLessThan(0.4)
    expect(fit.contenderOrderAgreement).toBeGreaterThan(0.99)
  })
})

const withZone = (change) => ({ ...weights, zone: { ...weights.zone, ...change } })
const withFirstWeight = (weight) => withZone({ weights: weights.zone.weights.with(0, weight) })

test('a change to any weight changes the version', () => {
  const { modelVersion, isFallback } = createScorer(withFirstWeight(0.123))
  expect(isFallback).toBe(false)
  expect(modelVersion).not.toBe(MODEL_VERSION)
})

describe('the fallback', () => {
  test.each([
    ['no weights', undefined],
    ['null', null],
    ['text', 'weights'],
    ['an empty object', {}],
    ['a missing branch', { ...weights, surface: undefined }],
    ['too few weights', withZone({ weights: weights.zone.weights.slice(1) })],
    ['other features', withZone({ features: weights.surface.features })],
    ['a null weight', withFirstWeight(null)],
    ['a weight as text', withFirstWeight('1')],
    ['NaN', withFirstWeight(NaN)],
    ['a weight that could overflow', withFirstWeight(1e300)],
  ])('takes over from %s, and the version says so', (_, broken) => {
    const scorer = createScorer(broken)
    expect(scorer.modelVersion).toMatch(/^fallback/)
    expect(scorer.scoreInputs(inputsOf(EARTH))).toMatchObject({ total: 100, verdict: 'temperate' })
  })

  test.each([
    ['temperature', { pl_insol: 900 }, 65],
    ['size and atmosphere', { pl_rade: 11 }, 50],
    ['atmosphere', { pl_bmasse: 20 }, 80],
    ['an unknown star', { st_teff: null }, 85],
  ])('weighs %s as specified', (_, change, total) => {
    expect(createScorer(null).scoreInputs(inputsOf({ ...EARTH, ...change })).total).toBe(total)
  })
})
