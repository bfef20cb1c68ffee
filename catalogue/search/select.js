import { tidySearch } from './keys.js'
import { FIT, matchNames, otherNameAt } from './matches.js'
import { suggestName } from './suggestion.js'

/** A method that a refresh took away has no chip left to turn it off, so it does not count. */
export const activeMethods = (list, methods) =>
  list.methods.filter((method) => methods.includes(method))

/** For each row, whether its own name holds the text. Names are quickest read in row order. */
function rowsHolding({ letters }, contained) {
  if (contained === null) return new Array(letters.length).fill(false)
  const { texts, needle, letter } = contained
  if (letter === '') return texts.map((text) => text.includes(needle))
  return texts.map((text, row) => letters[row] === letter && text.includes(needle))
}

/** The rows that match, best fit first, and within a fit those whose own name holds the text. */
function rankRows(rows, index, { contained, fits, foundBy }) {
  const holds = rowsHolding(index, contained)
  if (foundBy.size === 0) return rows.filter((row) => holds[row])

  const groups = Array.from({ length: 2 * (FIT.planet + 1) }, () => [])
  // Any name that holds the text fits by a part. Rows of every other fit go to their own groups.
  function staysWithTheRest(row) {
    if (holds[row] && fits[row] === FIT.part) return true
    groups[2 * fits[row] + Number(holds[row])].push(row)
    return false
  }
  groups[2 * FIT.part + 1] = rows.filter((row) => (fits[row] ? staysWithTheRest(row) : holds[row]))
  return [].concat(...groups.reverse())
}

function filterRows(rows, list, { methods = [], habitableOnly }) {
  const { verdict, discoveryMethod } = list.table
  if (habitableOnly) rows = rows.filter((row) => verdict[row] === 'temperate')
  const chosen = new Set(activeMethods(list, methods))
  return chosen.size > 0 ? rows.filter((row) => chosen.has(discoveryMethod[row])) : rows
}

/**
 * What a query of `{ search, methods, habitableOnly, sort }` selects from a list.
 *
 * @returns {{ rows: number[], hiddenCount: number, otherNameAt: (row: number) => string | null }}
 *   `hiddenCount` is how many planets match the search text, but not the filters.
 */
export function selectPlanets(list, query) {
  const order = list.orders[query.sort ?? 'name']()
  const text = tidySearch(query.search ?? '')
  if (text === '') {
    return { rows: filterRows(order, list, query), hiddenCount: 0, otherNameAt: () => null }
  }
  const index = list.nameIndex()
  const matches = matchNames(index, text)
  const found = rankRows(order, index, matches)
  const rows = filterRows(found, list, query)
  return {
    rows,
    hiddenCount: found.length - rows.length,
    otherNameAt: (row) => otherNameAt(index, matches, row),
  }
}

/** For a search text that finds nothing: the nearest name that does, or null. */
export const suggestSearch = (list, search) => suggestName(list.nameIndex(), tidySearch(search))
