import { describeVisual } from '../globe/visual.js'
import { resolveInputs } from '../planet/inputs.js'
import { scoreInputs } from '../habitability/score.js'
import { orderBy, sortNames } from './search/sorts.js'
import { FACTORS, RESULT_FIELDS, VISUAL_FIELDS } from './storage/columnGroups.js'
import { planetCursor, tableFromRows } from '../planet/record.js'
import { rowsByName } from './archive/reply.js'
import { searchKeysOf } from './search/names.js'
import { joinPages, tableOf } from './table.js'

/** Raise this when visuals, search keys or sort orders change, so that stored ones are redone. */
export const BUILD_REVISION = 1

const ROWS_PER_STEP = 100

// Finer than any bar can show, and far shorter to store.
const shorten = (share) => (share === null ? null : Math.round(share * 1e4) / 1e4)

function deriveColumns(moveTo, start, end) {
  const names = []
  const scores = []
  const visuals = []
  for (let row = start; row < end; row++) {
    const planet = moveTo(row)
    const inputs = resolveInputs(planet)
    const score = scoreInputs(inputs)
    names.push(planet.name)
    scores.push(score)
    visuals.push(describeVisual(planet.name, inputs, score.atmosphereScore))
  }
  const columns = {
    searchKey: searchKeysOf(names),
    ...tableOf(scores, [...RESULT_FIELDS, 'output']),
    ...tableOf(visuals, VISUAL_FIELDS),
  }
  for (const field of [...FACTORS, 'glow']) columns[field] = columns[field].map(shorten)
  return columns
}

function* inSteps(count, progressFrom, progressTo, makePage) {
  const pages = []
  for (let start = 0; start < count; start += ROWS_PER_STEP) {
    pages.push(makePage(start, Math.min(count, start + ROWS_PER_STEP)))
    yield progressFrom + ((progressTo - progressFrom) * start) / count
  }
  return joinPages(pages)
}

const READ_SHARE = 0.3

/** Gives a table of planets its results, visuals and index, in place of any it had. */
export function* deriveTable(table) {
  const moveTo = planetCursor(table)
  const { output, ...derived } = yield* inSteps(table.name.length, READ_SHARE, 1, (start, end) =>
    deriveColumns(moveTo, start, end)
  )
  yield 1
  const byScore = orderBy(output, -1)
  yield 1
  const byDistance = orderBy(table.distanceParsec, 1)
  yield 1
  return { ...table, ...derived, byScore, byDistance, byYear: orderBy(table.discoveryYear, -1) }
}

/** Turns the archive's rows into the whole table. */
export function* buildTable(rows) {
  const byName = yield* rowsByName(rows)
  const names = yield* sortNames([...byName.keys()])
  const planets = yield* inSteps(names.length, 0, READ_SHARE, (start, end) =>
    tableFromRows(names.slice(start, end).map((name) => byName.get(name)))
  )
  return yield* deriveTable(planets)
}
