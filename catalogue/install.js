import { runInSlices } from '../utils/slices.js'
import { SOURCE_TABLE } from './archive/query.js'
import { buildTable } from './build.js'
import { requireComplete } from './completeness.js'
import { createList } from './list.js'
import { writeTable } from './storage/storedTable.js'

/**
 * Scores the archive's rows and stores them. The old catalogue stays if this throws, unless
 * `isOldUnusable` has given up its room. The new one must be about as complete as `oldTable`.
 * @returns {Promise<import('./open.js').Catalogue>}
 */
export async function installCatalogue(store, rows, { oldTable, isOldUnusable, onProgress } = {}) {
  const table = await runInSlices(buildTable(rows), onProgress)
  requireComplete(table, oldTable)
  const meta = {
    fetchedAt: new Date().toISOString(),
    planetCount: table.name.length,
    sourceVersion: SOURCE_TABLE,
  }
  await writeTable(store, table, meta, { isOldUnusable })
  return { meta, list: createList(table), table }
}
