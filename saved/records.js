// Each saved planet has a key of its own, so that no write can harm another planet's note.
// `store` is AsyncStorage.
const PREFIX = 'exoplanets:saved:'
const FORMAT = 1

function parseRecord(planetName, text) {
  try {
    const { format, savedAt, note } = JSON.parse(text)
    const hasTime = typeof savedAt === 'string' && !Number.isNaN(Date.parse(savedAt))
    const isWhole = format === FORMAT && hasTime && (note === null || typeof note === 'string')
    return isWhole ? { planetName, savedAt, note } : null
  } catch {
    return null
  }
}

/** The SavedPlanet records, and the names of the planets whose record cannot be read. */
export async function readSaved(store) {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(PREFIX))
  const records = []
  const unreadable = []
  for (const [key, text] of keys.length > 0 ? await store.multiGet(keys) : []) {
    const name = key.slice(PREFIX.length)
    const record = parseRecord(name, text)
    if (record) records.push(record)
    else unreadable.push(name)
  }
  return { records, unreadable }
}

export const writeSaved = (store, { planetName, savedAt, note }) =>
  store.setItem(PREFIX + planetName, JSON.stringify({ format: FORMAT, savedAt, note }))

export const deleteSaved = (store, planetName) => store.removeItem(PREFIX + planetName)
