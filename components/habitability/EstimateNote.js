import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Body, Caption } from '../Typography.js'

export function EstimateNote({ estimates }) {
  const { t } = useTranslation('habitability')
  return (
    <View className='gap-1' testID='estimate-note'>
      <Body className='text-sm font-semibold text-fair'>{t('estimates.title')}</Body>
      <Caption>{estimates.join(' ')}</Caption>
    </View>
  )
}
