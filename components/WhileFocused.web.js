import { useIsFocused } from '@react-navigation/native'
import { Activity } from 'react'

/** A covered screen has no size in a browser, and FlashList would then mount every row. */
export function WhileFocused({ children }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
}
