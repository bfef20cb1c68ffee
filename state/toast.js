import { create } from 'zustand'

import { createToastClock } from './toastClock.js'

const SHOWN_MS = 5000

/** `toast` is null or `{ text, detail, isError }`. */
export const useToast = create(() => ({ toast: null }))

const restartClock = createToastClock(SHOWN_MS, () => useToast.setState({ toast: null }))

export function showToast(toast) {
  useToast.setState({ toast })
  restartClock()
}
