import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GlobeControls } from '../components/globe/GlobeControls.js'
import { GlobeView } from '../components/globe/GlobeView.js'
import { useGlobe } from '../components/globe/useGlobe.js'
import { IconButton } from '../components/IconButton.js'
import { Caption, Title } from '../components/Typography.js'

const MARGIN = 16

export function GlobeScreen({ navigation, route }) {
  const { planet, visual } = route.params
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const globe = useGlobe(planet, visual)
  const { motion } = globe
  const [zoom, setZoom] = useState(1)
  const noteZoom = useCallback(() => setZoom(motion.targetZoom()), [motion])

  function zoomTo(next) {
    motion.easeZoomTo(next)
    noteZoom()
  }

  function resetView() {
    motion.reset()
    noteZoom()
  }

  return (
    <View className='flex-1 bg-space'>
      <GlobeView globe={globe} onPinchEnd={noteZoom} />
      <View
        className='absolute inset-x-0 top-0 flex-row items-center gap-4 px-4'
        style={{ paddingTop: insets.top + MARGIN }}
      >
        <Title className='flex-1' numberOfLines={2}>
          {planet.name}
        </Title>
        <View className='self-start rounded-full bg-raised/70'>
          <IconButton icon='close' label={t('globe:close')} onPress={() => navigation.goBack()} />
        </View>
      </View>
      <View
        className='absolute inset-x-0 bottom-0 gap-3 bg-space/80 px-4 pt-3'
        style={{ paddingBottom: insets.bottom + MARGIN }}
      >
        <Caption className='text-center'>{globe.caption}</Caption>
        <GlobeControls zoom={zoom} onZoom={zoomTo} onReset={resetView} />
      </View>
    </View>
  )
}
