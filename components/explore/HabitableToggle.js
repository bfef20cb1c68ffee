import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { toggleHabitableOnly, useFilters } from '../../state/filters.js'
import { Tappable } from '../Tappable.js'
import { Body } from '../Typography.js'

/** The whole line is the switch, so that it is easy to hit. */
export function HabitableToggle() {
  const { t } = useTranslation()
  const isOn = useFilters((state) => state.habitableOnly)
  return (
    <Tappable
      role='switch'
      aria-label={t('explore.habitableOnly')}
      aria-checked={isOn}
      onPress={toggleHabitableOnly}
      className='min-h-11 flex-row items-center gap-3 px-4 active:opacity-60'
    >
      <Body className='flex-1'>{t('explore.habitableOnly')}</Body>
      <View
        className={`w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-good' : 'items-start bg-raised'}`}
      >
        <View className='h-6 w-6 rounded-full bg-white' />
      </View>
    </Tappable>
  )
}
