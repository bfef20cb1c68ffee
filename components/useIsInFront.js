import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToApp(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

const isAppInFront = () => !['background', 'inactive'].includes(AppState.currentState)

/** Whether another screen hides this one. Nothing hides a screen that is outside the navigator. */
export function useIsCovered() {
  const navigation = useContext(NavigationContext)
  const subscribe = useCallback(
    (listener) => {
      const removers = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener))
      return () => removers.forEach((remove) => remove?.())
    },
    [navigation]
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false)
}

/** False while another screen covers this one, or the app is in the background. */
export function useIsInFront() {
  const isCovered = useIsCovered()
  return useSyncExternalStore(subscribeToApp, isAppInFront) && !isCovered
}
