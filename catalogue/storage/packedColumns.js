// How one column of a page is written. Each form is left to built-in functions to pack and unpack,
// which without a JIT are several times as quick as a loop.

const SEPARATOR = '|'

/** Text that repeats is written once, and each row points to it. */
function withCodes(cells, values) {
  const codeOf = new Map(values.map((value, code) => [value, code]))
  return { values, codes: cells.map(codeOf.get, codeOf) }
}

const canJoin = (cell) => typeof cell === 'string' && !cell.includes(SEPARATOR)

export function packColumn(cells) {
  const [first] = cells
  if (cells.every((cell) => cell === first)) return { all: first }
  if (typeof cells.find((cell) => cell !== null) === 'number') return cells
  const values = [...new Set(cells)]
  if (values.length * 2 <= cells.length) return withCodes(cells, values)
  return values.every(canJoin) ? cells.join(SEPARATOR) : cells
}

/** A packed column's cells. `restore` checks an array of stored values, and gives them back. */
export function unpackColumn(column, length, restore) {
  if (Array.isArray(column)) return restore(column)
  if (typeof column === 'string') {
    // All of these are text, so one speaks for the rest.
    restore([column])
    return column.split(SEPARATOR)
  }
  if ('all' in column) return Array(length).fill(restore([column.all])[0])
  const values = restore(column.values)
  const cells = column.codes.map((code) => values[code | 0])
  if (cells.includes(undefined)) throw new Error('Unknown code')
  return cells
}
