// A draft is text typed in a planet's note and not yet saved. `store` is AsyncStorage.
import { readPrefixed, survivingField } from './storedText.js'

const PREFIX = 'exoplanets:draft:'
const FORMAT = 1

// Twenty notes' worth. A huge paste would make a value that Android cannot read back.
const LONGEST_DRAFT = 10_000

/** A Map from planet name to text. */
export async function readDrafts(store) {
  const entries = await readPrefixed(store, PREFIX)
  const drafts = entries.map(([name, json]) => [name, survivingField(json, 'text')])
  return new Map(drafts.filter(([, text]) => text !== ''))
}

export const writeDraft = (store, name, text) =>
  store.setItem(
    PREFIX + name,
    JSON.stringify({ format: FORMAT, text: text.slice(0, LONGEST_DRAFT) })
  )

export const deleteDraft = (store, name) => store.removeItem(PREFIX + name)
