// The life of the catalogue on the device: installed from rows, opened from storage.
// Either way it is its metadata, a searchable list and the whole table.
import { MODEL_VERSION } from '../habitability/score.js'
import { runAtOnce, runInSlices } from '../utils/slices.js'
import { BUILD_REVISION, buildTable, deriveTable } from './build.js'
import { CatalogueError } from './CatalogueError.js'
import { SOURCE_TABLE } from './archive/query.js'
import { createList } from './list.js'
import { packTable, unpackTable } from './storage/pages.js'
import { FIRST_PARTS, LATER_PARTS } from './storage/columnGroups.js'
import { readMeta, readParts, sweep, writeCatalogue } from './storage/generations.js'

const VERSIONS = { modelVersion: MODEL_VERSION, buildRevision: BUILD_REVISION }

const isCurrent = (meta) => Object.keys(VERSIONS).every((key) => meta[key] === VERSIONS[key])

async function storeTable(store, table, meta) {
  await writeCatalogue(store, await runInSlices(packTable(table)), meta)
}

/** Scores the archive's rows and stores them. The old catalogue stays if this throws. */
export async function installCatalogue(store, rows, onProgress) {
  const table = await runInSlices(buildTable(rows), onProgress)
  const meta = {
    fetchedAt: new Date().toISOString(),
    planetCount: table.name.length,
    sourceVersion: SOURCE_TABLE,
    ...VERSIONS,
  }
  await storeTable(store, table, meta)
  return { meta, list: createList(table), table }
}

async function rescore(store, oldMeta, oldTable) {
  const table = await runInSlices(deriveTable(oldTable))
  const meta = { ...oldMeta, ...VERSIONS }
  // Without room to store the new scores they are still shown, and worked out again next time.
  await storeTable(store, table, meta).catch(() => {})
  return { meta, list: createList(table), table }
}

/**
 * Opens the stored catalogue, or gives null if there is none. `onList` gets the metadata and the
 * list early, and the rest of the table is read once the promise it returns has settled.
 */
export async function openCatalogue(store, onList) {
  try {
    const meta = await readMeta(store)
    if (meta === null) return null
    const unpack = async (parts) =>
      unpackTable(await readParts(store, meta, parts), meta.planetCount)

    const listed = runAtOnce(await unpack(FIRST_PARTS))
    const early = isCurrent(meta) ? { meta, list: createList(listed) } : null
    if (early) await onList?.(early)

    const table = { ...listed, ...(await runInSlices(await unpack(LATER_PARTS))) }
    return early ? { ...early, table } : await rescore(store, meta, table)
  } catch (cause) {
    throw new CatalogueError('damaged', { cause })
  } finally {
    await sweep(store)
  }
}
