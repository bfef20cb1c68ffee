import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { IconButton } from '../IconButton.js'
import { Caption } from '../Typography.js'
import { GlobeView } from './GlobeView.js'
import { useGlobe } from './useGlobe.js'

const SHARE_OF_SCREEN = 0.38
const TALLEST = 440

/** The globe at the top of a planet's page. It is not drawn while `isActive` is false. */
export function PlanetGlobe({ planet, visual, isActive, onExpand }) {
  const { t } = useTranslation()
  const screen = useWindowDimensions()
  const globe = useGlobe(planet, visual)

  return (
    <View>
      <View style={{ height: Math.min(TALLEST, Math.round(screen.height * SHARE_OF_SCREEN)) }}>
        <GlobeView globe={globe} isActive={isActive} isInScrollView />
        <View className='absolute bottom-0 right-4 rounded-full bg-panel/70'>
          <IconButton icon='expand-outline' label={t('globe:expand')} onPress={onExpand} />
        </View>
      </View>
      <Caption className='px-4 pt-2 text-center'>{globe.caption}</Caption>
    </View>
  )
}
