import { rowsByName } from '../catalogue/archive/reply.js'
import { buildTable } from '../catalogue/build.js'
import { detailsAt } from '../catalogue/details.js'
import { runAtOnce } from '../utils/slices.js'
import { loadRows } from './standIn/rows.js'

/** Imports a saved reply as the app would. `names` are in the file's order. */
export function planetsInFile(file) {
  const rows = loadRows(file)
  const names = [...runAtOnce(rowsByName(rows)).keys()]
  const skipped = rows.length - names.length
  if (skipped > 0) console.error(`Rows skipped for a missing or repeated name: ${skipped}`)
  const table = runAtOnce(buildTable(rows))
  const rowOfName = new Map(table.name.map((name, row) => [name, row]))
  return { names, table, detailsOf: (name) => detailsAt(table, rowOfName.get(name)) }
}
