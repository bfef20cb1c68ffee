import { mapInSteps } from '../../utils/slices.js'
import { CatalogueError } from '../CatalogueError.js'
import { readName } from '../../planet/cells.js'

export const MOST_BYTES = 100e6
export const MOST_ROWS = 100_000

/** The rows of a reply's text. The archive can answer 200 with an error page: that throws. */
export function parseReply(text) {
  if (text.length > MOST_BYTES) throw new CatalogueError('tooLarge')
  let rows
  try {
    rows = JSON.parse(text)
  } catch (cause) {
    throw new CatalogueError(/^\s*\[/.test(text) ? 'cutOff' : 'notCatalogue', { cause })
  }
  if (!Array.isArray(rows)) throw new CatalogueError('notCatalogue')
  if (rows.length > MOST_ROWS) throw new CatalogueError('tooLarge')
  return rows
}

/** Maps each name to its first row. Rows with no name are left out, and none at all throws. */
export function* rowsByName(rows) {
  const byName = new Map()
  yield* mapInSteps(rows, (row) => {
    const name = readName(row?.pl_name)
    if (name !== null && !byName.has(name)) byName.set(name, row)
  })
  if (byName.size === 0) throw new CatalogueError('noPlanets')
  return byName
}
