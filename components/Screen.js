import { View } from 'react-native'

import { useIsAfterLaunch } from '../state/firstPaint.js'
import { Starfield } from './Starfield.js'

/** The ground of every screen. A `dialog` covers it, for screen readers too. */
export function Screen({ dialog, children }) {
  // The stars bring in Reanimated, which launch can do without.
  const isAfterLaunch = useIsAfterLaunch()
  return (
    <View className='flex-1 bg-space'>
      {isAfterLaunch && <Starfield />}
      {/* A view that stopped being flattened would take its children out and put them back. */}
      <View collapsable={false} className='flex-1' aria-hidden={Boolean(dialog)}>
        {children}
      </View>
      {dialog}
    </View>
  )
}
