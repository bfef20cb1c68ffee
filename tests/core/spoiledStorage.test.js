import isEqual from 'lodash/isEqual.js'

import { detailsAt } from '../../catalogue/details.js'
import { installCatalogue } from '../../catalogue/install.js'
import { summaryAt } from '../../catalogue/list.js'
import { openCatalogue } from '../../catalogue/open.js'
import { selectPlanets } from '../../catalogue/search/select.js'
import { i18n } from '../../localization/i18n.js'
import { calendarDate } from '../../localization/phrases.js'
import { planetAt } from '../../planet/record.js'
import { propertySheet } from '../../planet/sheet.js'
import format1 from '../fixtures/storage-format-1.json'
import { spoil } from '../support/spoil.js'
import { createStorage } from '../support/storageDouble.js'

const SEEDS = 120
const HOLDS_ARCHIVE_FIELDS = /:(meta|list:\d+|planets:\d+)$/

async function storedNow() {
  const store = createStorage()
  await installCatalogue(store, format1.rows)
  return store.entries()
}

const isPlain = (value) => value === null || ['string', 'number', 'boolean'].includes(typeof value)

function expectShowable({ meta, list, table }, whole) {
  const { rows } = selectPlanets(list, { sort: 'score' })
  expect(new Set(rows).size).toBe(meta.planetCount)
  const summaries = rows.map((row) => summaryAt(list, row))
  expect(summaries.flatMap(Object.values).filter((value) => !isPlain(value))).toEqual([])
  expect(selectPlanets(list, { search: summaries[0].name }).rows).toContain(rows[0])
  const changed = rows.filter((row) => !isEqual(planetAt(table, row), planetAt(whole, row)))
  const sheets = changed.map((row) => propertySheet(detailsAt(table, row), i18n.t))
  const shown = JSON.stringify([calendarDate(meta.fetchedAt, i18n.t), sheets])
  expect(shown).not.toMatch(/NaN|undefined|Infinity|Invalid|\[object/)
}

test.each([
  ['this release', storedNow],
  ['release 1.0.0', () => format1.entries],
])('a spoiled value of %s is shown soundly, or called damage', async (_, stored) => {
  const entries = (await stored()).filter(([key]) => !key.includes(':saved:'))
  const whole = await openCatalogue(createStorage(entries))
  for (const [key, text] of entries) {
    const outcomes = new Set()
    for (let seed = 1; seed <= SEEDS; seed++) {
      const store = createStorage([...entries, [key, spoil(text, seed)]])
      const opened = await openCatalogue(store).catch((error) => error)
      outcomes.add(opened.reason ?? 'opened')
      if (!HOLDS_ARCHIVE_FIELDS.test(key)) expect(opened.table).toEqual(whole.table)
      else if (opened.table) expectShowable(opened, whole.table)
    }
    const expected = HOLDS_ARCHIVE_FIELDS.test(key) ? ['damaged', 'opened'] : ['opened']
    expect({ key, outcomes }).toEqual({ key, outcomes: new Set(expected) })
  }
})
