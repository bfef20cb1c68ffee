import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_ZOOM, MIN_ZOOM } from '../../globe/motion.js'
import { Button } from '../Button.js'
import { IconButton } from '../IconButton.js'

const ZOOM_STEP = 1.26

export function GlobeControls({ zoom, onZoom, onRecentre }) {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-center justify-between gap-4'>
      <View className='shrink'>
        <Button icon='locate-outline' label={t('globe:recentre')} onPress={onRecentre} />
      </View>
      <View className='flex-row gap-1 rounded-lg bg-raised/70 px-1'>
        <IconButton
          icon='remove'
          label={t('globe:farther')}
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onZoom(zoom / ZOOM_STEP)}
        />
        <IconButton
          icon='add'
          label={t('globe:nearer')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onZoom(zoom * ZOOM_STEP)}
        />
      </View>
    </View>
  )
}
