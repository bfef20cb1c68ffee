import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'

function runOn(script, text, ...words) {
  const folder = mkdtempSync(join(tmpdir(), 'planets-'))
  const file = join(folder, 'reply.json')
  writeFileSync(file, text)
  const run = spawnSync(process.execPath, [`scripts/${script}.js`, file, ...words], {
    encoding: 'utf8',
  })
  rmSync(folder, { recursive: true })
  return run
}

test('score prints one HabitabilityResult for each named planet', () => {
  const { stdout, stderr, status } = runOn(
    'score',
    `\ufeff${JSON.stringify([...SAMPLE_ROWS, SAMPLE_ROWS[0], {}])}`
  )
  const results = JSON.parse(stdout)
  expect(status).toBe(0)
  expect(stderr).toBe('Rows skipped for a missing or repeated name: 2\n')
  expect(results.map(({ planetName }) => planetName)).toEqual(SAMPLE_ROWS.map((row) => row.pl_name))
  expect(results[1]).toEqual({
    planetName: 'TRAPPIST-1 e',
    modelVersion: expect.any(String),
    temperatureScore: 1,
    sizeScore: 1,
    atmosphereScore: 1,
    stellarScore: 0.4,
    total: expect.any(Number),
    habitable: true,
    classLabel: 'Likely temperate',
    insights: expect.any(Array),
  })
})

test.each(['score', 'describe'])('%s gives a bad file one plain line and fails', (script) => {
  const { stdout, stderr, status } = runOn(script, '[]')
  expect({ stdout, stderr, status }).toEqual({
    stdout: '',
    stderr: 'The reply held no planets.\n',
    status: 1,
  })
})

const describeSample = (...words) => runOn('describe', JSON.stringify(SAMPLE_ROWS), ...words)

test('describe prints each planet’s page in words', () => {
  const pages = JSON.parse(describeSample().stdout)
  expect(pages.map(({ planetName }) => planetName)).toEqual(SAMPLE_ROWS.map((row) => row.pl_name))
  expect(pages.find(({ planetName }) => planetName === 'K2-18 b')).toMatchObject({
    type: 'ocean',
    caption: 'Temperate sub-Neptune',
    total: expect.any(Number),
    classLabel: expect.stringMatching(/Marginal|Unlikely/),
    insights: expect.arrayContaining([expect.stringMatching(/too large to be rocky/)]),
    properties: { Planet: { Radius: '2.37 × Earth' }, 'Host star': { Name: 'K2-18 (red dwarf)' } },
  })
})

test.each([[['Kepler-22 b']], [['kepler', '22b']]])('describe finds the name %j', (words) => {
  expect(JSON.parse(describeSample(...words).stdout)).toMatchObject([{ planetName: 'Kepler-22 b' }])
})

test('describe fails on a name that is not in the file', () => {
  expect(describeSample('Vulcan')).toMatchObject({
    stdout: '',
    stderr: 'No planet in the file matches “Vulcan”.\n',
    status: 1,
  })
})
