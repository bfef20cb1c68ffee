import { act } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter } from 'react-native'

export function setAppState(state) {
  AppState.currentState = state
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change')
  act(() => listeners.forEach(([, listener]) => listener(state)))
}

/** Sends an event of React Native's native side, such as Android's `hardwareBackPress`. */
export const sendPhoneEvent = (name, event) => act(async () => DeviceEventEmitter.emit(name, event))
