import { View } from 'react-native'

import { colors } from '../utils/theme.js'

/** A planet's colour, with a stroke through it if it has rings. With no planet, an empty circle. */
export function PlanetDot({ color, hasRings }) {
  const look = color ? { backgroundColor: color } : { borderWidth: 1, borderColor: colors.caption }
  return (
    <View className='w-6 items-center justify-center'>
      <View className='h-4 w-4 rounded-full' style={look} />
      {hasRings && <View className='absolute h-0.5 w-6 -rotate-[20deg] rounded-full bg-white/70' />}
    </View>
  )
}
