import { COLUMNS } from './columns.js'
import { READERS } from './values.js'

const LIGHT_YEARS_PER_PARSEC = 3.26156

export const toLightYears = (parsecs) =>
  parsecs === null ? null : parsecs * LIGHT_YEARS_PER_PARSEC

const fieldsWhere = (test) => COLUMNS.filter(test).map(({ field }) => field)
const OWN_FIELDS = fieldsWhere(({ isExtra }) => !isExtra)
const EXTRA_FIELDS = fieldsWhere(({ isExtra }) => isExtra)

const blank = (fields) => Object.fromEntries(fields.map((field) => [field, null]))
const BLANK_PLANET = blank([...OWN_FIELDS, 'distanceLy', 'extra'])
const BLANK_EXTRA = blank(EXTRA_FIELDS)

/** Archive rows as a table: one array per field, with null for each missing value. */
export function tableFromRows(rows) {
  const table = {}
  for (const { archive, field, kind } of COLUMNS) {
    const read = READERS[kind]
    table[field] = rows.map((row) => read(row[archive]))
  }
  return table
}

/** The Planet record of one row of a table. */
export function planetAt(table, index) {
  const planet = fill({ ...BLANK_PLANET }, OWN_FIELDS, table, index)
  planet.distanceLy = toLightYears(planet.distanceParsec)
  planet.extra = fill({ ...BLANK_EXTRA }, EXTRA_FIELDS, table, index)
  return planet
}

export const planetFromRow = (row) => planetAt(tableFromRows([row]), 0)

function fill(record, fields, table, index) {
  for (let i = 0; i < fields.length; i++) record[fields[i]] = table[fields[i]][index]
  return record
}
