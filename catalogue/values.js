// Longer text is no name of anything, and could swell a stored value past what Android reads.
const LONGEST_TEXT = 120

// No quantity in the archive's units comes near these, and sums beyond them could overflow.
const LARGEST = 1e15
const SMALLEST = 1e-15

function text(value) {
  if (typeof value !== 'string') return null
  const trimmed = value.trim()
  return trimmed !== '' && trimmed.length <= LONGEST_TEXT ? trimmed : null
}

const within = (lowest, highest) => (value) =>
  typeof value === 'number' && value >= lowest && value <= highest ? value : null

/** For each kind of column: turns a cell of the archive's reply into its value, or into null. */
export const READERS = {
  text,
  name: (value) => text(value)?.replace(/\s{2,}|[^\S ]/g, ' ') ?? null,
  number: within(-LARGEST, LARGEST),
  positive: within(SMALLEST, LARGEST),
  notNegative: within(0, LARGEST),
  fraction: within(0, 1),
  logarithm: within(-15, 15),
  count: (value) => (Number.isSafeInteger(value) && value > 0 ? value : null),
  flag: (value) => (value === 0 || value === 1 ? value : null),
  limit: (value) => (value === 0 || value === 1 || value === -1 ? value : null),
}
