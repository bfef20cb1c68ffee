import * as fc from 'fast-check'

import { planetFromRow } from '../../../planet/record.js'
import { wordAmount } from '../../../habitability/explain/quantities.js'
import { temperatureK } from '../../../planet/inputs.js'
import { i18n } from '../../../localization/i18n.js'
import { SAMPLE_ROWS } from '../../../scripts/standIn/samplePlanets.js'
import { holds } from '../../support/property.js'
import { snapshotRows, SNAPSHOTS, withSnapshots } from '../../support/snapshots.js'
import { EARTH, explanationOf, inputsOf, nearMissRow, scoreOf, VENUS, wildRow } from './support.js'

const BROKEN_TEXT = /NaN|undefined|null|false|Infinity|(?<![\d.])0%|\{\{|\$t|\w\.\w+\.[a-z]| {2}/

/** Each thing an insight can claim, and what must then be true of the score. */
const CLAIMS = [
  [/(sits in its star’s|edge of the) habitable zone/i, (s) => s.temperatureScore > 0],
  [/sits in its star’s habitable zone/i, (s) => s.temperatureScore >= 0.75],
  [/(closer in than|beyond) the habitable zone/, (s) => s.verdict !== 'temperate'],
  [/is (far )?too (hot|cold) for liquid water/i, (s) => s.temperatureScore === 0],
  [/listed as too hot/, (s, inputs) => inputs.eqTempK >= 400],
  [/boil oceans|melt rock|be ice/, (s) => s.temperatureScore === 0 && s.verdict !== 'temperate'],
  [/deep ocean|deep water/, (s, inputs) => temperatureK(inputs) < 400],
  [/right size|made of rock/, (s) => s.sizeScore >= 0.9],
  [/too large|no solid surface|deep gas/, (s) => s.sizeScore < 0.5 && s.verdict !== 'temperate'],
  [/gravity to keep an atmosphere/, (s) => s.atmosphereScore >= 0.9],
  [/too little gravity|crushing|swing its climate/, (s) => s.atmosphereScore < 0.9],
  [/Sun-like|mild orange/, (s) => s.stellarScore >= 0.9],
  [/red dwarf|harsh star|young star|far cooler/, (s) => s.stellarScore < 0.9],
  [/habitable zone and is the right size/, (s) => s.verdict === 'temperate'],
  [/has no score/, (s) => s.total === null],
  [/gets [\d/]/, (s, inputs, planet) => planet.insolationEarth !== null],
  [
    /At [\d/,.%]+ (of|times) Earth’s width/,
    (s, i, { extra }) => !extra.radiusLimit && extra.transits !== 0,
  ],
  [
    /At [\d/,.%]+ (of|times) Earth’s mass/,
    (s, i, { extra }) => !extra.massLimit && extra.massSource !== 'Msini',
  ],
]

/** What is wrong with a planet's explanation, as a list that should be empty. */
function faultsIn(row) {
  const { insights, bars, estimates } = explanationOf(row)
  const facts = [scoreOf(row), inputsOf(row), planetFromRow(row)]
  const texts = [...insights, ...estimates, ...bars.map(({ reading }) => reading)]
  const isFalse = (text) => CLAIMS.some(([claim, isTrue]) => claim.test(text) && !isTrue(...facts))
  return [
    ...(insights.length >= 2 && insights.length <= 4 ? [] : [`${insights.length} insights`]),
    ...texts.filter((text) => BROKEN_TEXT.test(text)),
    ...insights.filter((text) => !/^[A-Z].*\.$/.test(text) || isFalse(text)),
  ].map((fault) => `${row.pl_name}: ${fault}`)
}

describe('every planet has two to four whole insights that agree with its score', () => {
  test('in the sample', () => expect(SAMPLE_ROWS.flatMap(faultsIn)).toEqual([]))

  withSnapshots(test).each(Object.values(SNAPSHOTS))('in %s', (file) => {
    expect(snapshotRows(file).flatMap(faultsIn)).toEqual([])
  })

  test.each([
    ['near the zone', nearMissRow],
    ['with wild values', wildRow],
  ])('generated %s', (_, anyRow) => {
    holds(
      fc.property(anyRow, (row) => {
        expect(faultsIn(row)).toEqual([])
      }),
      1500
    )
  })
})

const insightsOf = (change) => explanationOf({ ...EARTH, ...change }).insights

test.each([
  [{}, 'Sits in its star’s habitable zone and is the right size for a rocky world.'],
  [VENUS, 'Is the right size for a rocky world but lies closer in than the habitable zone.'],
  [{ pl_insol: 0.01 }, 'Is the right size for a rocky world but is far too cold for liquid water.'],
  [{ pl_rade: 11, pl_insol: 900 }, 'Orbits a Sun-like star but is far too hot for liquid water.'],
  [
    { pl_rade: 11, pl_insol: 9, st_rad: 30 },
    'Is too hot for liquid water and is far too large to be rocky.',
  ],
  [{ pl_orbeccen: 0.7 }, /but follows a stretched orbit/],
  [{ pl_bmasse: 0.2 }, /but may have too little gravity/],
  [{ st_age: 0.3 }, /but orbits a restless young star, listed as 300 million years old/],
  [{ st_teff: 3000, pl_insol: 0.6 }, /but orbits a red dwarf/],
  [{ st_teff: 2600, pl_insol: 1.3 }, /but lies near the warm edge/],
  [{ pl_eqt: 900 }, /but is listed as too hot/],
  [{ pl_rade: null, pl_bmasse: null }, /but has no known size/],
])('Earth with %j is summed up by its strongest and weakest factor', (change, headline) => {
  expect(insightsOf(change)[0]).toMatch(headline)
})

test('a full temperature bar beside a low total is explained', () => {
  const row = { ...EARTH, st_teff: 3300, pl_insol: 1.7 }
  expect(scoreOf(row)).toMatchObject({ temperatureScore: 1, verdict: 'unlikely' })
  expect(insightsOf(row)[1]).toMatch(/rule of thumb, but too warm for this star’s own zone/)
})

test.each([
  [{ sy_dist: 1.3, cb_flag: 1 }, 'Only 4.2 light-years away, it is one of our nearest neighbours.'],
  [{ sy_dist: 75, cb_flag: 1 }, 'It circles two stars at once, so it has two suns in its sky.'],
  [{ pl_orbper: 0.737 }, 'A whole year there lasts only 18 hours.'],
  [{ pl_orbper: 1.02 }, 'A year there lasts about 1 day.'],
  [{ pl_orbper: 112.3 }, 'A year there lasts about 112 days.'],
  [{ pl_orbeccen: 0.8 }, /9 times as far from its star/],
  [{ pl_orbeccen: 0.8, pl_orbeccenlim: 1, sy_dist: 100 }, 'It lies 326 light-years from Earth.'],
])('%j sets a planet apart', (change, distinction) => {
  expect(insightsOf(change).at(-1)).toMatch(distinction)
})

test.each([
  [{ st_teff: 4200 }, 'a measured radius or mass and the planet’s temperature.'],
  [{ pl_rade: 1 }, 'the planet’s temperature and its star’s temperature.'],
  [{}, 'a measured radius or mass, the planet’s temperature and its star’s temperature.'],
])('insufficient data, %j, says what is missing', (row, gaps) => {
  expect(explanationOf(row).insights[0]).toBe(
    `It has no score, because the archive is missing ${gaps}`
  )
})

test.each([
  [{}, []],
  [{ pl_insol: null, pl_orbsmax: 1 }, [/worked out from its star and its orbit/]],
  [{ pl_insol: null, pl_eqt: 255 }, [/worked out from its temperature/]],
  [{ pl_bmasselim: 1 }, [/mass is estimated/]],
  [{ pl_bmassprov: 'M-R relationship' }, [/mass is estimated/]],
  [{ pl_bmassprov: 'M-R relationship', pl_rade: 11 }, []],
  [{ pl_bmassprov: 'Msini', tran_flag: 0 }, [/radius is estimated/, /mass is a minimum/]],
  [{ pl_rade: 17, pl_radelim: -1 }, [/limit on its radius/]],
])('Earth with %j rests on %p', (change, notes) => {
  const { estimates } = explanationOf({ ...EARTH, ...change })
  expect(estimates).toEqual(notes.map((note) => expect.stringMatching(note)))
})

test.each([
  [1e-9, 'less than a millionth of'],
  [0.0004, '1/2,500 of'],
  [0.037, '3.7% of'],
  [0.646, '65% of'],
  [1.013, '101% of'],
  [1.91, '1.9 times'],
  [2657, '2,700 times'],
  [3e7, 'over a million times'],
])('%s is “%s”', (value, words) => {
  expect(wordAmount({ value, qualifier: null }, i18n.t)).toBe(words)
})
