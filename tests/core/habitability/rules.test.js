import * as fc from 'fast-check'

import { HABITABLE_TOTAL } from '../../../habitability/scorer.js'
import { hasDeadStar } from '../../../planet/portrait.js'
import { habitableZone } from '../../../planet/zone.js'
import { fullSizeSample } from '../../../scripts/standIn/rows.js'
import { holds } from '../../support/property.js'
import { snapshotRows, SNAPSHOTS, withSnapshots } from '../../support/snapshots.js'
import { assess, EARTH, logBetween, nearMissRow, scoreOf, wildRow } from './support.js'

const RUNS = 3000

const A_HAIR = 1 + 1e-9

function mustPass({ planet, inputs: { radius, starTeffK }, portrait }) {
  const { inner, outer } = habitableZone(starTeffK).optimistic
  const light = planet.insolationEarth
  const isExcused =
    portrait.firmness === 'conflicting' || hasDeadStar(portrait) || portrait.star === 'giant'
  // A limit on the radius beside a giant's mass is no small planet.
  const isSmall = radius >= 0.5 && radius <= 1.6 && portrait.body !== 'giant'
  return isSmall && light >= outer && light <= inner && !isExcused
}

const restsOnEstimates = ({ planet, portrait }) =>
  portrait.firmness !== 'measured' || planet.massEarth === null

const passes = ({ score }) => score.total >= HABITABLE_TOTAL
const EARTH_OUTPUT = scoreOf(EARTH).output

const RULES = {
  'a small planet in its zone reaches 60': (one) => !mustPass(one) || passes(one),
  'a planet outside its zone does not': (one) => one.portrait.isInZone || !passes(one),
  'nor does one whose figures conflict': (one) =>
    one.portrait.firmness !== 'conflicting' || !passes(one),
  'none exceeds Earth': ({ score }) => score.output <= EARTH_OUTPUT,
  'none shows 100 on estimates': (one) => !restsOnEstimates(one) || one.score.total !== 100,
  'the parts multiply to the output': ({ score: { parts, output } }) =>
    output === (parts && parts.zone * parts.surface * parts.setting),
}

const brokenRules = (one) => Object.keys(RULES).filter((rule) => !RULES[rule](one))

function checkEveryPlanet(rows) {
  const breaches = rows.flatMap((row) =>
    brokenRules(assess(row)).map((rule) => `${row.pl_name}: ${rule}`)
  )
  expect(breaches).toEqual([])
}

test('the rules hold for every planet of the sample', () => checkEveryPlanet(fullSizeSample()))

withSnapshots(describe)('the snapshots', () => {
  test.each(Object.values(SNAPSHOTS))('the rules hold for every planet of %s', (file) =>
    checkEveryPlanet(snapshotRows(file))
  )

  test('the filter holds exactly the planets with ground that the strip puts in the zone', () => {
    const all = snapshotRows().map(assess)
    const names = (planets) => planets.map(({ planet }) => planet.name)
    const habitable = all.filter(({ score }) => score.verdict === 'temperate')
    expect(all.filter(mustPass).length).toBeGreaterThan(25)
    expect(names(habitable)).toEqual(expect.arrayContaining(names(all.filter(mustPass))))
    expect(names(habitable.filter(({ portrait }) => !portrait.isInZone))).toEqual([])
  })
})

test.each([
  ['near the zone', nearMissRow],
  ['with wild figures', wildRow],
])('the rules hold for generated planets %s', (_, rows) => {
  holds(
    fc.property(rows, (row) => expect(brokenRules(assess(row))).toEqual([])),
    RUNS
  )
})

/** A row whose listed starlight is so many times the light at one edge of its star's zone. */
const atEdge = (row, edge, times = 1) => ({
  ...row,
  pl_insol: habitableZone(row.st_teff).optimistic[edge] * times,
})

test('on the very edges, the worst small planet still clears 60 by a point', () => {
  const poorPlanet = fc.record({
    pl_rade: fc.oneof(fc.constantFrom(0.5, 1.6), logBetween(0.5, 1.6)),
    pl_bmasse: fc.option(logBetween(0.01, 12)),
    pl_bmassprov: fc.constantFrom('Mass', 'Msini', 'M-R relationship'),
    tran_flag: fc.constantFrom(0, 1),
    pl_orbeccen: fc.constantFrom(null, 0, 0.6, 1),
    st_teff: fc.option(logBetween(2000, 12_000)),
    st_age: fc.constantFrom(null, 0.1, 5),
  })
  holds(
    fc.property(poorPlanet, fc.constantFrom('inner', 'outer'), (row, edge) => {
      const assessment = assess(atEdge(row, edge))
      fc.pre(mustPass(assessment))
      expect(100 * assessment.score.output).toBeGreaterThan(HABITABLE_TOTAL + 0.5)
    }),
    RUNS
  )
})

test('Earth itself fails a hair outside the zone of any star', () => {
  holds(
    fc.property(logBetween(2300, 8000), (st_teff) => {
      const row = { ...EARTH, st_teff }
      expect(passes(assess(atEdge(row, 'inner', A_HAIR)))).toBe(false)
      expect(passes(assess(atEdge(row, 'outer', 1 / A_HAIR)))).toBe(false)
    })
  )
})

test('a planet of up to 2 Earth radii passes well inside the zone, whatever its star', () => {
  holds(
    fc.property(logBetween(1.6, 2), logBetween(0.5, 0.9), logBetween(2300, 7200), (...figures) => {
      const [pl_rade, pl_insol, st_teff] = figures
      const row = { pl_rade, pl_insol, st_teff, st_age: 0.5, tran_flag: 0 }
      expect(scoreOf(row).verdict).toBe('temperate')
    })
  )
})

test.each([
  ['as the tests give it', {}],
  ['with its temperature and orbit', { pl_eqt: 255, pl_orbsmax: 1, pl_orbper: 365.25 }],
  ['as a transit would list it', { pl_eqt: 279, st_teff: 5780, tran_flag: 1, pl_dens: 5.51 }],
])('Earth %s gets all of each part', (_, change) => {
  expect(scoreOf({ ...EARTH, ...change }).parts).toEqual({ zone: 1, surface: 1, setting: 1 })
})

test.each([
  ['starlight worked out from the orbit', { pl_insol: null, pl_orbsmax: 1.2 }, 'zone'],
  ['a radius that no transit measured', { tran_flag: 0 }, 'surface'],
  ['no radius', { pl_rade: null }, 'surface'],
  ['a minimum mass', { pl_bmassprov: 'Msini' }, 'setting'],
  ['a limit on the mass', { pl_bmasse: 3, pl_bmasselim: 1 }, 'setting'],
])('%s costs a little', (_, change, part) => {
  const { parts, total } = scoreOf({ ...EARTH, ...change })
  expect(parts[part]).toBeLessThan(0.99)
  expect(total).toBeGreaterThanOrEqual(97)
})

test.each([
  ['a white dwarf', { st_rad: 0.013, st_mass: 0.6 }],
  ['a giant star', { st_rad: 12, st_teff: 4800 }],
  ['a temperature that belies the starlight', { pl_eqt: 480 }],
  ['an impossible mass', { pl_bmasse: 1000 }],
  ['a density that only gas explains', { pl_rade: 1.8, pl_bmasse: 1.5 }],
])('%s keeps a planet in the zone below 60', (_, change) => {
  expect(scoreOf({ ...EARTH, ...change }).total).toBeLessThan(HABITABLE_TOTAL)
})
