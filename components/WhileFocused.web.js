import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { Freeze } from 'react-freeze'

/**
 * A covered screen has no size in a browser, and FlashList would then mount every row. React's
 * Activity will not do: it cleans up effects, after which FlashList keeps the indexes of old data.
 */
export function WhileFocused({ list, children }) {
  const isFocused = useIsFocused()
  // A scroll's last report comes a moment late, and says 0 if the screen was covered meanwhile.
  useEffect(() => {
    if (isFocused) list.current.getScrollableNode().dispatchEvent(new Event('scroll'))
  }, [isFocused, list])
  return <Freeze freeze={!isFocused}>{children}</Freeze>
}
