import { runInSlices } from '../utils/slices.js'
import { SOURCE_TABLE } from './archive/query.js'
import { buildTable } from './build.js'
import { createList } from './list.js'
import { writeTable } from './storage/storedTable.js'

/**
 * Scores the archive's rows and stores them. The old catalogue stays if this throws.
 * @returns {Promise<import('./open.js').Catalogue>}
 */
export async function installCatalogue(store, rows, { onProgress, isOldUnusable } = {}) {
  const table = await runInSlices(buildTable(rows), onProgress)
  const meta = {
    fetchedAt: new Date().toISOString(),
    planetCount: table.name.length,
    sourceVersion: SOURCE_TABLE,
  }
  await writeTable(store, table, meta, { isOldUnusable })
  return { meta, list: createList(table), table }
}
