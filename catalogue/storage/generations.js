// Writes can stop half way on iOS and the web. So each catalogue goes under keys of its own
// generation, and one last write of the metadata switches to it. `store` is AsyncStorage.
import mapValues from 'lodash/mapValues.js'
import range from 'lodash/range.js'

import { MOST_ROWS } from '../archive/reply.js'
import { CatalogueError } from '../CatalogueError.js'
import { FORMAT, isKnownFormat, pageCount } from './pages.js'

const META_KEY = 'exoplanets:meta'
const PAGE_KEY = /^exoplanets:catalogue:(\d+):/

const pageKey = (generation, group, page) => `exoplanets:catalogue:${generation}:${group}:${page}`
const generationOf = (key) => Number(PAGE_KEY.exec(key)[1])
const totalLength = (texts) => texts.reduce((sum, text) => sum + text.length, 0)

const storedPageKeys = async (store) => (await store.getAllKeys()).filter((k) => PAGE_KEY.test(k))

/** The stored metadata, or null where no catalogue was ever stored. Throws if it is unreadable. */
export async function readMeta(store) {
  const text = await store.getItem(META_KEY)
  if (text === null) return null
  const meta = JSON.parse(text)
  const isWhole =
    isKnownFormat(meta.format) &&
    Number.isInteger(meta.generation) &&
    Number.isInteger(meta.planetCount) &&
    meta.planetCount > 0 &&
    meta.planetCount <= MOST_ROWS &&
    new Date(meta.fetchedAt).toISOString() === meta.fetchedAt
  if (!isWhole) throw new Error('Unreadable metadata')
  return meta
}

/** The packed pages of a group of columns. Throws if one is missing or has changed in length. */
export async function readPages(store, meta, group) {
  const keys = range(pageCount(meta.planetCount)).map((i) => pageKey(meta.generation, group, i))
  const texts = (await store.multiGet(keys)).map(([, text]) => text ?? '')
  if (totalLength(texts) !== meta.lengths[group]) throw new Error(`Incomplete pages: ${group}`)
  return texts
}

/** Deletes the pages that the metadata does not point to. What it cannot do now, it does later. */
export async function sweep(store) {
  try {
    const meta = await readMeta(store)
    const keys = await storedPageKeys(store)
    const leftovers = keys.filter((key) => generationOf(key) !== meta?.generation)
    if (leftovers.length > 0) await store.multiRemove(leftovers)
  } catch {
    // Leftovers only take up room, and without readable metadata none can be told apart.
  }
}

/** Replaces the stored catalogue, wholly or not at all. `isOldUnusable` frees its room first. */
export async function writeCatalogue(store, packed, facts, { isOldUnusable = false } = {}) {
  try {
    if (isOldUnusable) await store.removeItem(META_KEY)
    await sweep(store)
    const generation = Math.max(0, ...(await storedPageKeys(store)).map(generationOf)) + 1
    await store.multiSet(
      Object.entries(packed).flatMap(([group, texts]) =>
        texts.map((text, page) => [pageKey(generation, group, page), text])
      )
    )
    const lengths = mapValues(packed, totalLength)
    await store.setItem(META_KEY, JSON.stringify({ ...facts, format: FORMAT, generation, lengths }))
  } catch (cause) {
    throw new CatalogueError('storage', { cause })
  } finally {
    await sweep(store)
  }
}
