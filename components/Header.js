import { LinearGradient } from 'expo-linear-gradient'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors } from '../utils/theme.js'
import { Title } from './Typography.js'

const GRADIENT = [colors.dusk, `${colors.dusk}33`]

/** A gradient header. `leading` and `trailing` flank the title, and children go below it. */
export function Header({ title, leading, trailing, children }) {
  const { top } = useSafeAreaInsets()
  return (
    <LinearGradient colors={GRADIENT} style={{ paddingTop: top }}>
      <View className={`min-h-14 flex-row items-center gap-1 py-1 ${leading ? 'px-2' : 'px-4'}`}>
        {leading}
        <Title className={`flex-1 ${leading ? 'text-2xl' : ''}`} maxFontSizeMultiplier={1.5}>
          {title}
        </Title>
        {trailing}
      </View>
      {children}
    </LinearGradient>
  )
}
