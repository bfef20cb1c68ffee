import { GestureHandlerRootView } from 'react-native-gesture-handler'

/** Goes round each screen that has gestures. At the app's root it would load them during launch. */
export const GestureRoot = ({ children }) => (
  <GestureHandlerRootView>{children}</GestureHandlerRootView>
)
