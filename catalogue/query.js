import { matcherFor } from './search.js'

const ORDERS = {
  name: (table) => [...table.name.keys()],
  distance: (table) => table.byDistance,
  year: (table) => table.byYear,
  score: (table) => table.byScore,
}

export const SORTS = Object.keys(ORDERS)

/** The row numbers that pass the search and filters, in the chosen order. */
export function selectRows(list, { search = '', methods = [], habitableOnly, sort = 'name' }) {
  const { table } = list
  let rows = ORDERS[sort](table)
  if (habitableOnly) rows = rows.filter((row) => table.verdict[row] === 'temperate')

  const matches = matcherFor(list.names, search)
  if (matches) rows = rows.filter(matches)

  // A method that a refresh took away has no chip left to turn it off.
  const chosen = new Set(methods.filter((method) => list.methods.includes(method)))
  if (chosen.size > 0) rows = rows.filter((row) => chosen.has(table.discoveryMethod[row]))
  return rows
}
