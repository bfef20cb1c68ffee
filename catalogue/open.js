import { runAtOnce, runInSlices } from '../utils/slices.js'
import { SOURCE_TABLE } from './archive/query.js'
import { deriveTable } from './build.js'
import { CatalogueError } from './CatalogueError.js'
import { createList, LISTED_FIELDS } from './list.js'
import { sweep } from './storage/generations.js'
import {
  readArchiveFields,
  readCache,
  readStoredMeta,
  withNewFields,
  writeTable,
} from './storage/storedTable.js'

/**
 * @typedef {object} Catalogue
 * @property {{ fetchedAt: string, planetCount: number, sourceVersion: string }} meta
 * @property {object} list What Explore searches and shows, from `createList`
 * @property {object} table Every column: the archive's fields and the derived ones
 */

async function rebuild(store, meta, planets) {
  const table = await runInSlices(deriveTable(planets)).catch((cause) => {
    throw new CatalogueError('scoring', { cause })
  })
  // Without room to store the new cache it is still shown, and worked out again next time.
  await writeTable(store, table, meta).catch(() => {})
  return { meta, list: createList(table), table }
}

/**
 * Opens the stored catalogue, or gives null if there is none. Where the cache is good, `onList`
 * gets the metadata and the list early, and the rest is read once its promise has settled.
 * @returns {Promise<Catalogue | null>}
 */
export async function openCatalogue(store, onList) {
  const stored = await readStoredMeta(store)
  if (stored === null) return null
  const { fetchedAt, planetCount } = stored
  const meta = { fetchedAt, planetCount, sourceVersion: SOURCE_TABLE }

  const [listed, cache] = await Promise.all([
    readArchiveFields(store, stored, 'list', runAtOnce),
    readCache(store, stored, runAtOnce),
  ])
  const canList = cache !== null && LISTED_FIELDS.every((field) => field in listed)
  const list = canList ? createList({ ...listed, ...cache }) : null
  if (list) await onList?.({ meta, list })

  const unlisted = await readArchiveFields(store, stored, 'planets', runInSlices)
  const planets = withNewFields({ ...unlisted, ...listed })
  await sweep(store)
  return list ? { meta, list, table: { ...planets, ...cache } } : rebuild(store, meta, planets)
}
