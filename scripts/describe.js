import { createList } from '../catalogue/list.js'
import { selectPlanets } from '../catalogue/search/select.js'
import { runCommand } from './command.js'
import { pageInWords } from './pageInWords.js'
import { planetsInFile } from './planetsInFile.js'

/** The planet of exactly that name, or else what the app's search finds for it. */
function namesFor(typed, table) {
  if (table.name.includes(typed)) return [typed]
  const { rows } = selectPlanets(createList(table), { search: typed })
  if (rows.length === 0) throw new Error(`No planet in the file matches “${typed}”.`)
  return rows.map((row) => table.name[row])
}

await runCommand(() => {
  const [file, ...words] = process.argv.slice(2)
  if (!file) throw new Error('Usage: npm run -s describe -- FILE [NAME]')
  const { names, table, detailsOf } = planetsInFile(file)
  const chosen = words.length > 0 ? namesFor(words.join(' '), table) : names
  console.log(JSON.stringify(chosen.map(detailsOf).map(pageInWords), null, 2))
})
