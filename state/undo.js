import { create } from 'zustand'

const UNDO_MS = 4000

/** What Undo would bring back, oldest first: `{ record, kind }`, of kind 'planet' or 'note'. */
export const useUndo = create(() => ({ losses: [] }))

let timer

export function restartUndoClock() {
  clearTimeout(timer)
  timer = setTimeout(() => useUndo.setState({ losses: [] }), UNDO_MS)
}

export const lossOf = (name) =>
  useUndo.getState().losses.find(({ record }) => record.planetName === name)

export function withdrawUndo(name) {
  useUndo.setState(({ losses }) => ({
    losses: losses.filter(({ record }) => record.planetName !== name),
  }))
}

/** Losses in quick succession add up, and one Undo brings them all back. */
export function offerUndo(record, kind) {
  // After a note and then its planet are removed, it is the earlier record that has the note.
  const fullest = lossOf(record.planetName)?.record ?? record
  withdrawUndo(record.planetName)
  useUndo.setState(({ losses }) => ({ losses: [...losses, { record: fullest, kind }] }))
  restartUndoClock()
}
