// Launch draws only what the first screen shows. The rest waits for that to be painted.
import { useDeferredValue } from 'react'
import { create } from 'zustand'

export const useFirstPaint = create(() => ({ isDone: false }))

/** To be called when the first screen has been rendered. */
export function watchForFirstPaint() {
  // The first callback comes before that screen's frame, and the second before the next.
  requestAnimationFrame(() =>
    requestAnimationFrame(() => setTimeout(() => useFirstPaint.setState({ isDone: true })))
  )
}

/** False during launch. What it turns on is rendered without holding up a touch. */
export const useIsAfterLaunch = () => useDeferredValue(useFirstPaint((state) => state.isDone))

/** Settles once the first screen has been painted. */
export function afterLaunch() {
  if (useFirstPaint.getState().isDone) return Promise.resolve()
  return new Promise((resolve) => {
    const unsubscribe = useFirstPaint.subscribe(() => {
      unsubscribe()
      setTimeout(resolve)
    })
  })
}
