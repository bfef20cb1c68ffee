import { LinearGradient } from 'expo-linear-gradient'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors } from '../utils/theme.js'
import { Title } from './Typography.js'
import { Wordmark } from './Wordmark.js'

const GRADIENT = [colors.dusk, `${colors.dusk}33`]

const sizeBetweenButtons = (title) => (title.length > 16 ? 'text-lg leading-tight' : 'text-2xl')

/** A gradient header. `leading` and `trailing` flank the title or wordmark; children go below. */
export function Header({ title, leading, trailing, children }) {
  const { top } = useSafeAreaInsets()
  return (
    <LinearGradient colors={GRADIENT} style={{ paddingTop: top }}>
      <View className={`min-h-14 flex-row items-center gap-1 py-1 ${leading ? 'px-2' : 'px-4'}`}>
        {leading}
        <View className='flex-1'>
          {title ? (
            <Title className={leading ? sizeBetweenButtons(title) : ''}>{title}</Title>
          ) : (
            <Wordmark size={30} />
          )}
        </View>
        {trailing}
      </View>
      {children}
    </LinearGradient>
  )
}
