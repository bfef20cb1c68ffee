import { useState, useSyncExternalStore } from 'react'

function createPaintWatch() {
  let isPainted = false
  return {
    isPainted: () => isPainted,
    subscribe(listener) {
      let timer
      const request = requestAnimationFrame(() => {
        timer = setTimeout(() => {
          isPainted = true
          listener()
        }, 1)
      })
      return () => {
        cancelAnimationFrame(request)
        clearTimeout(timer)
      }
    },
  }
}

/**
 * False in a view's first paint, and true straight after. It is a store because React lets only a
 * store's change go ahead of a deferred render, such as that of the rest of a long page.
 */
export function useIsPainted() {
  const [watch] = useState(createPaintWatch)
  return useSyncExternalStore(watch.subscribe, watch.isPainted)
}
