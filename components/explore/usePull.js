import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { useDownload } from '../../state/useDownload.js'

/**
 * The props of the list's refresh control. They follow the pull, and not the download's status: on
 * iOS the spinner jumps unless `refreshing` turns on within `onRefresh`, and sticks if it is on
 * while the list is off screen.
 */
export function usePull() {
  const { start } = useDownload()
  const [refreshing, setRefreshing] = useState(false)
  useFocusEffect(useCallback(() => () => setRefreshing(false), []))

  async function onRefresh() {
    setRefreshing(true)
    await start()
    setRefreshing(false)
  }
  return { refreshing, onRefresh }
}
