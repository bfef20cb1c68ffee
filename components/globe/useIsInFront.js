import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

const isAppInFront = () => !['background', 'inactive'].includes(AppState.currentState)

/** False while another screen covers this one, or the app is in the background. */
export function useIsInFront() {
  const isFocused = useIsFocused()
  return useSyncExternalStore(subscribe, isAppInFront) && isFocused
}
