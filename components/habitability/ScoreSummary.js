import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Body, Caption } from '../Typography.js'
import { VERDICT_COLORS } from '../verdictColors.js'

export function ScoreSummary({ total, verdict, isEstimated }) {
  const { t } = useTranslation('habitability')
  const className = t(`classes.${verdict}`)
  const isScored = total !== null
  const spoken = t(isScored ? 'total.spoken' : 'total.spokenUnknown', {
    total,
    className,
    context: isEstimated ? 'estimated' : undefined,
  })

  return (
    <View
      accessible
      role='group'
      aria-label={spoken}
      className='flex-row flex-wrap items-center gap-x-4 gap-y-1'
    >
      {isScored && (
        <View className='flex-row items-baseline gap-1'>
          <Body className='font-display text-5xl leading-tight' testID='habitability-total'>
            {total}
          </Body>
          <Caption>{t('total.outOf')}</Caption>
        </View>
      )}
      <View className='shrink'>
        <Body className='text-lg font-semibold' style={{ color: VERDICT_COLORS[verdict] }}>
          {className}
        </Body>
        {isEstimated && <Caption>{t('total.isEstimated')}</Caption>}
      </View>
    </View>
  )
}
