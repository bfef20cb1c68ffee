// Longer text is no name of anything, and could swell a stored value past what Android reads.
const LONGEST_TEXT = 120

// No quantity in the archive's units comes near these, and sums beyond them could overflow.
const LARGEST = 1e15
const SMALLEST = 1e-15

function readText(cell) {
  if (typeof cell !== 'string') return null
  const trimmed = cell.trim()
  return trimmed !== '' && trimmed.length <= LONGEST_TEXT ? trimmed : null
}

export const readName = (cell) => readText(cell)?.replace(/\s{2,}|[^\S ]/g, ' ') ?? null

const texts = (read) => (rows, column) => rows.map((row) => read(row[column]))

const numbers =
  (lowest, highest, { isWhole = false } = {}) =>
  (rows, column) =>
    rows.map((row) => {
      const cell = row[column]
      const fits = typeof cell === 'number' && cell >= lowest && cell <= highest
      return fits && (!isWhole || cell % 1 === 0) ? cell : null
    })

/** For each kind of column: reads it from the archive's rows, with null for what does not fit. */
export const READERS = {
  text: texts(readText),
  name: texts(readName),
  number: numbers(-LARGEST, LARGEST),
  positive: numbers(SMALLEST, LARGEST),
  notNegative: numbers(0, LARGEST),
  fraction: numbers(0, 1),
  logarithm: numbers(-15, 15),
  count: numbers(1, LARGEST, { isWhole: true }),
  flag: numbers(0, 1, { isWhole: true }),
  limit: numbers(-1, 1, { isWhole: true }),
}
