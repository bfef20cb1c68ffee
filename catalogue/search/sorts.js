import mapValues from 'lodash/mapValues.js'
import once from 'lodash/once.js'

import { batchesInSteps, mapInSteps } from '../../utils/slices.js'

/**
 * Every sort: a field of the table, and whether it rises (1) or falls (-1). The table itself is in
 * name order. A new entry needs only its label, in `explore.sorts` of localization/en/common.js.
 * Its order is stored unless the field `isListed`: the list then sorts itself when first asked,
 * which spares every import and launch.
 */
const SORT_TABLE = {
  name: null,
  distance: { field: 'distanceParsec', direction: 1, isListed: true },
  year: { field: 'discoveryYear', direction: -1, isListed: true },
  score: { field: 'unroundedScore', direction: -1 },
}

export const SORTS = Object.keys(SORT_TABLE)

const columnOf = (sort) => `${sort}Order`

/** How the import works out each stored order, by the name of its column. */
export const ORDER_COLUMNS = Object.fromEntries(
  Object.entries(SORT_TABLE)
    .filter(([, by]) => by !== null && !by.isListed)
    .map(([sort, by]) => [columnOf(sort), (table) => orderBy(table[by.field], by.direction)])
)

/** For each sort, a function that gives the row numbers of a list's table in that order. */
export const ordersOf = (table) =>
  mapValues(SORT_TABLE, (by, sort) =>
    once(() => {
      if (by === null) return [...table.name.keys()]
      return by.isListed ? orderBy(table[by.field], by.direction) : table[columnOf(sort)]
    })
  )

const DIGIT_ZERO = 48

// A number's length goes before it, so that plain text order puts 2 before 10.
const withLength = (_, digits) => String.fromCharCode(DIGIT_ZERO + digits.length) + digits

function sortKeysOf(names) {
  // One long string is quicker than many short ones without a JIT.
  const keys = names
    .join('\n')
    .toLowerCase()
    .replace(/0*(\d+)/g, withLength)
  return keys.split('\n').map((key, i) => `${key}\t${names[i]}`)
}

/** Sorts as people do: Kepler-2 before Kepler-10, in any case. Names hold no tab or line feed. */
export function* sortNames(names) {
  const keys = yield* batchesInSteps(names, sortKeysOf)
  keys.sort()
  return yield* mapInSteps(keys, (key) => key.slice(key.lastIndexOf('\t') + 1))
}

/** Row numbers by rising (1) or falling (-1) value. Ties keep their order; missing ones go last. */
export function orderBy(values, direction) {
  // A typed array sorts without calling back, and tells where each value's run of rows starts.
  const sorted = new Float64Array(values.filter((value) => value !== null)).sort()
  if (direction < 0) sorted.reverse()
  const nextPlace = new Map([[null, sorted.length]])
  for (let place = sorted.length - 1; place >= 0; place--) nextPlace.set(sorted[place], place)

  const order = new Array(values.length)
  values.forEach((value, row) => {
    const place = nextPlace.get(value)
    order[place] = row
    nextPlace.set(value, place + 1)
  })
  return order
}
