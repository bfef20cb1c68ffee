import { PARTS } from './columnGroups.js'
import { joinPages } from '../table.js'

export const FORMAT = 1

// Keeps each stored value far below the 2 MB that Android can read back, however long the table.
const ROWS_PER_PAGE = 500

export const pageCount = (rowCount) => Math.ceil(rowCount / ROWS_PER_PAGE)

/** Text that repeats is written once, and each row points to it. */
function packColumn(cells) {
  if (typeof cells.find((cell) => cell !== null) === 'number') return cells
  const values = [...new Set(cells)]
  if (values.length * 2 > cells.length) return cells
  const codeOf = new Map(values.map((value, code) => [value, code]))
  return { values, codes: cells.map((cell) => codeOf.get(cell)) }
}

function unpackColumn(column) {
  if (Array.isArray(column)) return column
  const { values, codes } = column
  for (let row = 0; row < codes.length; row++) codes[row] = values[codes[row]]
  return codes
}

/** A table as strings: for each part, its pages. */
export function* packTable(table) {
  const packed = {}
  for (const [part, fields] of Object.entries(PARTS)) {
    packed[part] = []
    for (let start = 0; start < table.name.length; start += ROWS_PER_PAGE) {
      const columns = {}
      for (const field of fields) {
        columns[field] = packColumn(table[field].slice(start, start + ROWS_PER_PAGE))
        yield 1
      }
      packed[part].push(JSON.stringify({ format: FORMAT, columns }))
    }
  }
  return packed
}

function unpackPage(part, text, length) {
  const { format, columns } = JSON.parse(text)
  if (format !== FORMAT) throw new Error(`Unknown format: ${format}`)
  const page = {}
  for (const field of PARTS[part]) {
    // A property that is newer than the stored catalogue is missing until the next refresh.
    const isNewProperty = part === 'planets' && !(field in columns)
    page[field] = isNewProperty ? Array(length).fill(null) : unpackColumn(columns[field])
    if (page[field].length !== length) throw new Error(`Wrong length: ${field}`)
  }
  return page
}

/** The columns of the given parts. Throws if a page is not as it was packed. */
export function* unpackTable(packed, rowCount) {
  const table = {}
  for (const [part, texts] of Object.entries(packed)) {
    const pages = []
    for (const [page, text] of texts.entries()) {
      pages.push(unpackPage(part, text, Math.min(ROWS_PER_PAGE, rowCount - page * ROWS_PER_PAGE)))
      yield 1
    }
    Object.assign(table, joinPages(pages))
  }
  return table
}
