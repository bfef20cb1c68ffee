import pick from 'lodash/pick.js'

import { installCatalogue } from '../../catalogue/install.js'
import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'
import { snapshotRows, SNAPSHOTS, withSnapshots } from '../support/snapshots.js'
import { createStorage } from '../support/storageDouble.js'

const SCORABLE = SAMPLE_ROWS.find((row) => row.pl_name === 'TRAPPIST-1 e')

const planets = (count, scorable = count) =>
  Array.from({ length: count }, (_, i) => ({
    ...(i < scorable ? SCORABLE : pick(SCORABLE, 'pl_rade')),
    pl_name: `Star-${i} b`,
  }))

const namesOnly = (rows) => rows.map((row) => pick(row, 'pl_name', 'hostname'))

/** Why a refresh from one reply to another fails, or null. A failure must have stored nothing. */
async function refusal(oldRows, rows) {
  const store = createStorage()
  const oldTable = oldRows && (await installCatalogue(store, oldRows)).table
  const before = store.entries()
  const { reason = null } = await installCatalogue(store, rows, { oldTable }).catch((e) => e)
  if (reason) expect(store.entries()).toEqual(before)
  return reason
}

test.each([
  ['90 planets', planets(90), null],
  ['89 planets', planets(89), 'tooFew'],
  ['100 rows that repeat 50 planets', [...planets(50), ...planets(50)], 'tooFew'],
  ['50 scores', planets(100, 50), null],
  ['49 scores', planets(100, 49), 'unscorable'],
  ['49 scores among 1,000 planets', planets(1000, 49), 'unscorable'],
  ['names only', namesOnly(planets(100)), 'unscorable'],
])('after 100 scored planets, a reply with %s is taken or refused', async (_, rows, reason) => {
  expect(await refusal(planets(100), rows)).toBe(reason)
})

test('a first download may be small or unscored, but not names alone', async () => {
  expect(await refusal(null, planets(3))).toBeNull()
  expect(await refusal(null, planets(100, 0))).toBeNull()
  expect(await refusal(null, namesOnly(planets(100)))).toBe('unscorable')
})

withSnapshots(test).each([
  ['older', 'main', null],
  ['main', 'older', null],
  ['raw', 'main', null],
  ['main', 'raw', 'unscorable'],
])('from the %s real reply to the %s one fails as: %s', async (from, to, reason) => {
  expect(await refusal(snapshotRows(SNAPSHOTS[from]), snapshotRows(SNAPSHOTS[to]))).toBe(reason)
})
