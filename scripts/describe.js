import { createList } from '../catalogue/list.js'
import { selectRows } from '../catalogue/search/filters.js'
import { describeResult } from '../habitability/result.js'
import { i18n } from '../localization/i18n.js'
import { propertySheet } from '../planet/sheet.js'
import { runCommand } from './command.js'
import { planetsInFile } from './planetsInFile.js'

const { t } = i18n

function describePage(details) {
  const { planetName, total, classLabel, insights } = describeResult(details, t)
  const sheet = propertySheet(details, t).map(({ title, properties }) => [
    title,
    Object.fromEntries(
      properties.map(({ label, text, note }) => [label, note ? `${text} (${note})` : text])
    ),
  ])
  return {
    planetName,
    type: details.visual.type,
    caption: t(`portrait:kinds.${details.portrait.kind}`),
    total,
    classLabel,
    insights,
    properties: Object.fromEntries(sheet),
  }
}

/** The planet of exactly that name, or else what the app's search finds for it. */
function namesFor(typed, table) {
  if (table.name.includes(typed)) return [typed]
  const rows = selectRows(createList(table), { search: typed })
  if (rows.length === 0) throw new Error(`No planet in the file matches “${typed}”.`)
  return rows.map((row) => table.name[row])
}

await runCommand(() => {
  const [file, ...words] = process.argv.slice(2)
  if (!file) throw new Error('Usage: npm run -s describe -- FILE [NAME]')
  const { names, table, detailsOf } = planetsInFile(file)
  const chosen = words.length > 0 ? namesFor(words.join(' '), table) : names
  console.log(JSON.stringify(chosen.map(detailsOf).map(describePage), null, 2))
})
