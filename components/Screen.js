import { View } from 'react-native'

import { Starfield } from './Starfield.js'

/** The ground of every screen. */
export function Screen({ children }) {
  return (
    <View className='flex-1 bg-space'>
      <Starfield />
      {children}
    </View>
  )
}
