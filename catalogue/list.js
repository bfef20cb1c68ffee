import once from 'lodash/once.js'

import { toLightYears } from '../planet/record.js'
import { ROW_COLUMNS } from './derivedColumns.js'
import { indexNames } from './search/nameIndex.js'
import { ordersOf } from './search/sorts.js'
import { recordAt } from './table.js'

/** The archive's fields that the list has from launch. To give it another, add a line. */
export const LISTED_FIELDS = [
  'name',
  'hostName',
  'discoveryMethod',
  'discoveryYear',
  'distanceParsec',
  'disputed',
]

const SUMMARY_FIELDS = [...LISTED_FIELDS, ...Object.keys(ROW_COLUMNS)]

function methodsByCount(column) {
  const counts = new Map()
  // In name order a method comes in long runs, and each is counted at its end.
  let runStart = 0
  column.forEach((method, row) => {
    if (method === column[row + 1]) return
    counts.set(method, (counts.get(method) ?? 0) + row + 1 - runStart)
    runStart = row + 1
  })
  counts.delete(null)
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a))
}

/** A table made ready to search, with its discovery methods, commonest first. */
export function createList(table) {
  return {
    table,
    orders: ordersOf(table),
    // Built when the search is first used, so that launch does not pay for it.
    nameIndex: once(() => indexNames(table)),
    methods: methodsByCount(table.discoveryMethod),
  }
}

/** A planet's row number, or -1. */
export const rowOf = (list, name) => list.table.name.indexOf(name)

/** What a list shows of a planet. */
export function summaryAt({ table }, row) {
  const summary = recordAt(table, SUMMARY_FIELDS, row)
  return { ...summary, distanceLy: toLightYears(summary.distanceParsec) }
}
