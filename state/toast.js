import { create } from 'zustand'

const SHOWN_MS = 5000

/** `toast` is null or `{ text, detail, isError }`. */
export const useToast = create(() => ({ toast: null }))

let timer

export function showToast(toast) {
  clearTimeout(timer)
  useToast.setState({ toast })
  timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS)
}
