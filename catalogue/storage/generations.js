// Writes can stop half way on iOS and the web. So each catalogue goes under keys of its own
// generation, and one last write of the metadata switches to it. `store` is AsyncStorage.
import { CatalogueError } from '../CatalogueError.js'
import { FORMAT, pageCount } from './pages.js'

const META_KEY = 'exoplanets:meta'
const PAGE_KEY = /^exoplanets:catalogue:(\d+):/

const pageKey = (generation, part, page) => `exoplanets:catalogue:${generation}:${part}:${page}`
const generationOf = (key) => Number(PAGE_KEY.exec(key)[1])
const totalLength = (texts) => texts.reduce((sum, text) => sum + text.length, 0)

const storedPageKeys = async (store) => (await store.getAllKeys()).filter((k) => PAGE_KEY.test(k))

/** The stored metadata, or null where no catalogue was ever stored. Throws if it is unreadable. */
export async function readMeta(store) {
  const text = await store.getItem(META_KEY)
  if (text === null) return null
  const meta = JSON.parse(text)
  const isWhole =
    meta.format === FORMAT &&
    Number.isInteger(meta.generation) &&
    pageCount(meta.planetCount) > 0 &&
    !Number.isNaN(Date.parse(meta.fetchedAt))
  if (!isWhole) throw new Error('Unreadable metadata')
  return meta
}

/** The packed pages of the given parts. Throws if one is missing or has changed in length. */
export async function readParts(store, meta, parts) {
  const pages = [...Array(pageCount(meta.planetCount)).keys()]
  const read = async (part) => {
    const pairs = await store.multiGet(pages.map((page) => pageKey(meta.generation, part, page)))
    const texts = pairs.map(([, text]) => text ?? '')
    if (totalLength(texts) !== meta.lengths[part]) throw new Error(`Incomplete part: ${part}`)
    return [part, texts]
  }
  return Object.fromEntries(await Promise.all(parts.map(read)))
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

/** Replaces the stored catalogue, wholly or not at all. */
export async function writeCatalogue(store, packed, facts) {
  await sweep(store)
  try {
    const generation = Math.max(0, ...(await storedPageKeys(store)).map(generationOf)) + 1
    const parts = Object.entries(packed)
    await store.multiSet(
      parts.flatMap(([part, texts]) =>
        texts.map((text, page) => [pageKey(generation, part, page), text])
      )
    )
    const lengths = Object.fromEntries(parts.map(([part, texts]) => [part, totalLength(texts)]))
    await store.setItem(META_KEY, JSON.stringify({ ...facts, format: FORMAT, generation, lengths }))
  } catch (cause) {
    throw new CatalogueError('storage', { cause })
  } finally {
    await sweep(store)
  }
}
