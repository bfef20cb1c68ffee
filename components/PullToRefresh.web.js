import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { colors } from '../utils/theme.js'

const FULL_PULL = 80

/** React Native's RefreshControl does nothing in a browser, so this follows the finger itself. */
export function PullToRefresh({ refreshing, onRefresh, style, children }) {
  const { t } = useTranslation()
  const start = useRef(null)
  const [pull, setPull] = useState(0)

  const beginPull = ({ currentTarget, nativeEvent }) => {
    const isAtTop = currentTarget.firstChild.scrollTop <= 0
    start.current = isAtTop ? nativeEvent.touches[0] : null
  }
  const followPull = ({ nativeEvent }) => {
    if (start.current === null) return
    const { pageX, pageY } = nativeEvent.touches[0]
    const down = pageY - start.current.pageY
    setPull(down > Math.abs(pageX - start.current.pageX) ? Math.min(1, down / FULL_PULL) : 0)
  }
  const endPull = () => {
    if (pull === 1) onRefresh()
    setPull(0)
  }

  const shown = refreshing ? 1 : pull
  return (
    <View
      style={style}
      onTouchStart={beginPull}
      onTouchMove={followPull}
      onTouchEnd={endPull}
      onTouchCancel={() => setPull(0)}
    >
      {children}
      {shown > 0 && (
        <View
          className='pointer-events-none absolute self-center rounded-full bg-raised p-2'
          style={{ top: 16 * shown, opacity: shown }}
        >
          <ActivityIndicator color={colors.white} aria-label={t('refresh.running')} />
        </View>
      )}
    </View>
  )
}
