import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_ZOOM, MIN_ZOOM } from '../../globe/motion.js'
import { Button } from '../Button.js'
import { IconButton } from '../IconButton.js'

const ZOOM_STEP = 1.26

export function GlobeControls({ zoom, onZoom, onReset }) {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-center justify-between gap-4'>
      <View className='shrink'>
        <Button icon='refresh' label={t('globe:reset')} onPress={onReset} />
      </View>
      <View className='flex-row gap-1 rounded-lg bg-raised/70 px-1'>
        <IconButton
          icon='remove'
          label={t('globe:zoomOut')}
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onZoom(zoom / ZOOM_STEP)}
        />
        <IconButton
          icon='add'
          label={t('globe:zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onZoom(zoom * ZOOM_STEP)}
        />
      </View>
    </View>
  )
}
