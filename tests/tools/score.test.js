import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'

function score(text) {
  const folder = mkdtempSync(join(tmpdir(), 'score-'))
  const file = join(folder, 'reply.json')
  writeFileSync(file, text)
  const run = spawnSync(process.execPath, ['scripts/score.js', file], { encoding: 'utf8' })
  rmSync(folder, { recursive: true })
  return run
}

test('prints one HabitabilityResult for each named planet', () => {
  const { stdout, stderr, status } = score(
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

test('a bad file gets one plain line and a failing exit', () => {
  const { stdout, stderr, status } = score('[]')
  expect({ stdout, stderr, status }).toEqual({
    stdout: '',
    stderr: 'The reply held no planets.\n',
    status: 1,
  })
})
