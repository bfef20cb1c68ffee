import { buildTable } from '../../catalogue/build.js'
import { createList } from '../../catalogue/list.js'
import { selectRows } from '../../catalogue/search/filters.js'
import { runAtOnce } from '../../utils/slices.js'

export const tableOfRows = (rows) => runAtOnce(buildTable(rows))

export const rowsNamed = (names) => names.map((name) => ({ pl_name: name }))

/** Returns a function from a query to the names it finds among the rows. */
export function finderFor(rows) {
  const list = createList(tableOfRows(rows))
  return (query) => selectRows(list, query).map((row) => list.table.name[row])
}
