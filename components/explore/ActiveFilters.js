import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { activeMethods } from '../../catalogue/search/select.js'
import { clearFilters } from '../../state/filters.js'
import { Button } from '../Button.js'
import { Body } from '../Typography.js'

/**
 * Names the filters that are on, wherever the list and the chips are scrolled to. It is below the
 * list, so that no chip moves from under a finger when it appears.
 */
export function ActiveFilters({ selection: { list, query, rows } }) {
  const { t } = useTranslation()
  const names = [
    ...(query.habitableOnly ? [t('explore.habitable')] : []),
    ...activeMethods(list, query.methods),
  ]
  if (names.length === 0) return null
  return (
    <View
      testID='active-filters'
      className='min-h-14 flex-row items-center gap-3 border-t border-panel bg-sheet px-4 py-1.5'
    >
      <Body className='flex-1 text-sm' numberOfLines={2}>
        {t('explore.activeFilters', { count: names.length, filters: names.join(', ') })}
      </Body>
      {/* An empty list has this button in its own message. */}
      {rows.length > 0 && (
        <View className='max-w-[50%]'>
          <Button label={t('explore.clearFilters')} onPress={clearFilters} />
        </View>
      )}
    </View>
  )
}
