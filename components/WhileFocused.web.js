import { useIsFocused } from '@react-navigation/native'
import { Freeze } from 'react-freeze'

/**
 * A covered screen has no size in a browser, and FlashList would then mount every row. React's
 * Activity will not do: it cleans up effects, after which FlashList keeps the indexes of old data.
 */
export function WhileFocused({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>
}
