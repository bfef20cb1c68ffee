import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FullGlobe } from '../components/globe/FullGlobe.js'
import { Header } from '../components/Header.js'
import { IconButton } from '../components/IconButton.js'
import { Message } from '../components/Message.js'
import { Screen } from '../components/Screen.js'
import { usePlanet } from '../state/usePlanets.js'

export function GlobeScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const { name } = route.params
  const { isGone, details } = usePlanet(name)

  return (
    <Screen>
      <Header
        title={name}
        leading={<IconButton icon='close' label={t('globe:close')} onPress={navigation.goBack} />}
      />
      <View className='flex-1' style={{ paddingBottom: bottom }}>
        {details && <FullGlobe details={details} />}
        {isGone && (
          <Message icon='planet-outline' text={t('planet.gone')} detail={t('planet.goneWhy')} />
        )}
      </View>
    </Screen>
  )
}
