import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { wordCaption } from '../../globe/wording.js'
import { IconButton } from '../IconButton.js'
import { GlobeCaption } from './GlobeCaption.js'
import { GlobeView } from './GlobeView.js'
import { useGlobe } from './useGlobe.js'

const SHARE_OF_SCREEN = 0.38
const TALLEST = 440

/** The globe at the top of a planet's page. It is not drawn while `isActive` is false. */
export function PlanetGlobe({ details, isActive, onExpand }) {
  const { t } = useTranslation()
  const screen = useWindowDimensions()
  const globe = useGlobe(details)
  const height = Math.min(TALLEST, Math.round(screen.height * SHARE_OF_SCREEN))

  return (
    <View>
      <View style={{ height }}>
        <GlobeView
          globe={globe}
          expectedSize={{ width: screen.width, height }}
          isActive={isActive}
          isInScrollView
        />
      </View>
      <View className='flex-row items-center gap-3 px-4'>
        <View className='flex-1'>
          <GlobeCaption {...wordCaption(details, t)} />
        </View>
        <View className='rounded-full bg-panel/70'>
          <IconButton icon='expand-outline' label={t('globe:expand')} onPress={onExpand} />
        </View>
      </View>
    </View>
  )
}
