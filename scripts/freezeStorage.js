// Writes what this version stores as the fixture of its format. A released fixture is never redone.
import { writeFileSync } from 'node:fs'

import { installCatalogue } from '../catalogue/install.js'
import { FORMAT } from '../catalogue/storage/pages.js'
import { writeDraft } from '../saved/drafts.js'
import { writeSaved } from '../saved/records.js'
import { memoryStore } from './memoryStore.js'
import { SAMPLE_ROWS } from './standIn/samplePlanets.js'
import { syntheticRows } from './standIn/syntheticRows.js'

const rows = [...SAMPLE_ROWS, ...syntheticRows(4)]
const saved = [
  { planetName: 'K2-18 b', savedAt: '2027-01-04T12:00:00.000Z', note: null },
  { planetName: 'TRAPPIST-1 e', savedAt: '2027-01-06T07:00:00.000Z', note: 'check later 🪐\n水' },
]
const drafts = [['Kepler-22 b', 'half a "thought"']]

const store = memoryStore()
await installCatalogue(store, rows)
for (const record of saved) await writeSaved(store, record)
for (const [name, text] of drafts) await writeDraft(store, name, text)

const lists = Object.entries({ rows, saved, drafts, entries: [...store.values] }).map(
  ([name, items]) => `"${name}":[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`
)
writeFileSync(`tests/fixtures/storage-format-${FORMAT}.json`, `{${lists.join(',\n')}}\n`)
