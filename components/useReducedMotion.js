import { useSyncExternalStore } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated'

let changedTo = null
const listeners = new Set()

AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => {
  changedTo = isReduced
  listeners.forEach((listener) => listener())
})

function subscribe(listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** Whether the system asks for less motion. Reanimated's own hook misses a change after launch. */
export function useReducedMotion() {
  const atLaunch = useReducedMotionAtLaunch()
  return useSyncExternalStore(subscribe, () => changedTo) ?? atLaunch
}
