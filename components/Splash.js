import { LinearGradient } from 'expo-linear-gradient'
import { Image, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import mark from '../assets/mark.png'
import { colors } from '../utils/theme.js'
import { Screen } from './Screen.js'
import { Wordmark } from './Wordmark.js'

const GLOW = { position: 'absolute', width: '100%', height: '35%' }

/** The mark and wordmark over a message, for when there is no catalogue to show. */
export function Splash({ children }) {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Screen>
      <LinearGradient colors={[colors.dusk, `${colors.dusk}00`]} style={GLOW} />
      <ScrollView
        contentContainerClassName='grow justify-center'
        style={{ marginTop: top, marginBottom: bottom }}
      >
        <View className='items-center gap-2 pt-6'>
          <Image source={mark} aria-hidden style={{ width: 180, height: 180 }} />
          <Wordmark size={36} />
        </View>
        <View className='min-h-[260px]'>{children}</View>
      </ScrollView>
    </Screen>
  )
}
