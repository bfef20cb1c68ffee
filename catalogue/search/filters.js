import { matcherFor } from './names.js'

const ORDERS = {
  name: (list) => list.byName,
  distance: (list) => list.table.byDistance,
  year: (list) => list.table.byYear,
  score: (list) => list.table.byScore,
}

export const SORTS = Object.keys(ORDERS)

/** The row numbers that pass the search and filters, in the chosen order. */
export function selectRows(list, { search = '', methods = [], habitableOnly, sort = 'name' }) {
  const { table } = list
  let rows = ORDERS[sort](list)
  if (habitableOnly) rows = rows.filter((row) => table.verdict[row] === 'temperate')

  const matches = matcherFor(list.names, search)
  if (matches) rows = rows.filter(matches)

  // A method that a refresh took away has no chip left to turn it off.
  const chosen = new Set(methods.filter((method) => list.methods.includes(method)))
  if (chosen.size > 0) rows = rows.filter((row) => chosen.has(table.discoveryMethod[row]))
  return rows
}
