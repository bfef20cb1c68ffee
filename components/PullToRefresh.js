import { RefreshControl } from 'react-native'

import { colors } from '../utils/theme.js'

export function PullToRefresh(props) {
  return (
    <RefreshControl
      tintColor={colors.white}
      colors={[colors.white]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  )
}
