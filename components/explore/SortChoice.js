import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SORTS } from '../../catalogue/search/sorts.js'
import { sortBy, sortOf, useFilters } from '../../state/filters.js'
import { colors } from '../../utils/theme.js'
import { Icon } from '../Icon.js'
import { Tappable } from '../Tappable.js'
import { Caption } from '../Typography.js'

export function SortChoice() {
  const { t } = useTranslation()
  const chosen = useFilters(sortOf)
  return (
    <View className='shrink flex-row items-center'>
      <View className='hidden min-[360px]:flex'>
        <Icon name='swap-vertical' size={16} color={colors.caption} />
      </View>
      <View
        role='radiogroup'
        aria-label={t('explore.sortBy')}
        className='shrink flex-row flex-wrap'
      >
        {SORTS.map((sort) => (
          <Tappable
            key={sort}
            role='radio'
            aria-label={t(`explore.sorts.${sort}.spoken`)}
            aria-checked={sort === chosen}
            onPress={() => sortBy(sort)}
            className='min-h-11 min-w-11 items-center justify-center px-1.5 active:opacity-60'
          >
            <View
              className={`border-b-2 pb-0.5 pt-1 ${sort === chosen ? 'border-white' : 'border-transparent'}`}
            >
              <Caption className={sort === chosen ? 'text-white' : 'text-caption'}>
                {t(`explore.sorts.${sort}.label`)}
              </Caption>
            </View>
          </Tappable>
        ))}
      </View>
    </View>
  )
}
