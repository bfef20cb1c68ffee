import { mapInSteps } from '../../utils/slices.js'

/**
 * Every sort: a field of the table, and whether it rises (1) or falls (-1). The table itself is in
 * name order. A new entry needs only its label, in `explore.sorts` of localization/en/common.js.
 */
const SORT_TABLE = {
  name: null,
  distance: { field: 'distanceParsec', direction: 1 },
  year: { field: 'discoveryYear', direction: -1 },
  score: { field: 'unroundedScore', direction: -1 },
}

export const SORTS = Object.keys(SORT_TABLE)

const columnOf = (sort) => `${sort}Order`

/** How the import works out each sort's order, by the name of the column that stores it. */
export const ORDER_COLUMNS = Object.fromEntries(
  Object.entries(SORT_TABLE)
    .filter(([, by]) => by !== null)
    .map(([sort, by]) => [columnOf(sort), (table) => orderBy(table[by.field], by.direction)])
)

/** A list's row numbers in the order of a sort. */
export const orderOf = (list, sort) => (SORT_TABLE[sort] ? list.table[columnOf(sort)] : list.byName)

const DIGIT_ZERO = 48

// A number's length goes before it, so that plain text order puts 2 before 10.
const withLength = (_, digits) => String.fromCharCode(DIGIT_ZERO + digits.length) + digits

/** Sorts names as people do: Kepler-2 before Kepler-10, whatever the case. Names hold no tab. */
export function* sortNames(names) {
  const keys = yield* mapInSteps(
    names,
    (name) => `${name.toLowerCase().replace(/0*(\d+)/g, withLength)}\t${name}`
  )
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
