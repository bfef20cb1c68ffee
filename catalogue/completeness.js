// The archive withdraws a few planets a year. A reply that is far poorer than the stored catalogue
// is a fault of the archive's, however well formed, and must not replace it.
import { COLUMNS } from '../planet/columns.js'
import { CatalogueError } from './CatalogueError.js'

const LEAST_SHARE_OF_PLANETS = 0.9
const LEAST_SHARE_OF_SCORES = 0.5

export const scoredCount = (table) => table.total.filter((total) => total !== null).length

const hasFigures = (table) =>
  COLUMNS.some(({ field }) => table[field].some((cell) => typeof cell === 'number'))

/** Throws unless a new table is fit to be the catalogue. `oldTable` is null on a first download. */
export function requireComplete(table, oldTable) {
  if (oldTable && table.name.length < LEAST_SHARE_OF_PLANETS * oldTable.name.length) {
    throw new CatalogueError('tooFew')
  }
  const losesScores = oldTable && scoredCount(table) < LEAST_SHARE_OF_SCORES * scoredCount(oldTable)
  if (losesScores || !hasFigures(table)) throw new CatalogueError('unscorable')
}
