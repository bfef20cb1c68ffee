import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GlobeCaption } from '../components/globe/GlobeCaption.js'
import { GlobeControls } from '../components/globe/GlobeControls.js'
import { GlobeView } from '../components/globe/GlobeView.js'
import { useGlobe } from '../components/globe/useGlobe.js'
import { IconButton } from '../components/IconButton.js'
import { Title } from '../components/Typography.js'

export function GlobeScreen({ navigation, route }) {
  const { planet, visual } = route.params
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const screen = useWindowDimensions()
  const globe = useGlobe(planet, visual)
  const { motion } = globe
  const [zoom, setZoom] = useState(1)
  const noteZoom = useCallback(() => setZoom(motion.settledZoom()), [motion])

  function zoomTo(next) {
    motion.easeZoomTo(next)
    noteZoom()
  }

  function recentre() {
    motion.recentre()
    noteZoom()
  }

  return (
    <View className='flex-1 bg-space' style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className='flex-row items-center gap-4 px-4 pt-2'>
        <Title className='flex-1' numberOfLines={2}>
          {planet.name}
        </Title>
        <View className='rounded-full bg-raised/70'>
          <IconButton icon='close' label={t('globe:close')} onPress={() => navigation.goBack()} />
        </View>
      </View>
      <GlobeView globe={globe} expectedSize={screen} onPinchEnd={noteZoom} />
      <View className='gap-3 px-4 pb-4'>
        <GlobeCaption {...globe.caption} />
        <GlobeControls zoom={zoom} onZoom={zoomTo} onRecentre={recentre} />
      </View>
    </View>
  )
}
