// Long work is written as a generator that yields its progress, from 0 to 1, after each small step.

const SLICE_MS = 8
const ITEMS_PER_STEP = 1000

const nextTurn = () => new Promise((resolve) => setTimeout(resolve))

/** Runs the work in short slices, so that touches and frames get through between them. */
export async function runInSlices(work, onProgress, pause = nextTurn) {
  let sliceStart = Date.now()
  for (;;) {
    const { done, value } = work.next()
    if (done) return value
    if (Date.now() - sliceStart >= SLICE_MS) {
      onProgress?.(value)
      await pause()
      sliceStart = Date.now()
    }
  }
}

export function runAtOnce(work) {
  for (;;) {
    const { done, value } = work.next()
    if (done) return value
  }
}

/** Converts `items` a batch at a time, as work that can be sliced. It reports no progress. */
export function* batchesInSteps(items, convertBatch) {
  const batches = []
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    batches.push(convertBatch(items.slice(start, start + ITEMS_PER_STEP)))
    yield 0
  }
  return [].concat(...batches)
}

/** Like `items.map`, as work that can be sliced. */
export const mapInSteps = (items, convert) => batchesInSteps(items, (batch) => batch.map(convert))
