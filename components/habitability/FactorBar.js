import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HABITABLE_FACTOR } from '../../habitability/scorer.js'
import { colors } from '../../utils/theme.js'
import { ProgressBar } from '../ProgressBar.js'
import { Body, Caption } from '../Typography.js'

/** One factor, with the value behind it. An unknown factor has no bar, which would read as zero. */
export function FactorBar({ factor, value, reading }) {
  const { t } = useTranslation('habitability')
  const name = t(`factors.${factor}`)
  const isKnown = value !== null
  // Rounded down, so that a factor just short of the habitable rule never reads as meeting it.
  const points = Math.floor(Math.round(1000 * value) / 10)

  return (
    <View className='gap-1' testID={`factor-${factor}`}>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <Body className='text-sm font-semibold'>{name}</Body>
        {isKnown ? (
          <Body className='text-sm font-semibold'>{points}</Body>
        ) : (
          <Caption>{t('factors.unknown')}</Caption>
        )}
      </View>
      {isKnown && (
        <ProgressBar
          value={points / 100}
          color={value >= HABITABLE_FACTOR ? colors.good : colors.fair}
          label={t('factors.spoken', { name })}
        />
      )}
      <Caption>{reading}</Caption>
    </View>
  )
}
