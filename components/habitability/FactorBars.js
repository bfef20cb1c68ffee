import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HABITABLE_FACTOR } from '../../habitability/scorer.js'
import { colors } from '../../utils/theme.js'
import { ProgressBar } from '../ProgressBar.js'
import { Term, TERM_MARK } from '../Term.js'
import { Body, Caption } from '../Typography.js'

/** An unknown factor has no bar, which would read as zero. */
function FactorBar({ factor, label, percent, reading, meaning, isModest }) {
  const { t } = useTranslation('habitability')
  const value = percent === null ? t('factors.unknown') : t('percent', { percent })
  const color = percent >= 100 * HABITABLE_FACTOR ? colors.good : colors.fair

  return (
    <Term
      label={[label, value, reading].filter(Boolean).join(', ')}
      meaning={meaning}
      testID={`factor-${factor}`}
      className='gap-0.5 pb-0.5 pt-1.5'
    >
      <View className='flex-row flex-wrap items-center gap-x-2'>
        <Body className={`min-w-[8rem] shrink text-sm ${TERM_MARK}`}>{label}</Body>
        <View className={percent === null ? 'flex-1' : 'min-w-16 flex-1'}>
          {percent !== null && (
            <ProgressBar
              value={percent / 100}
              color={isModest ? colors.caption : color}
              label={label}
            />
          )}
        </View>
        <Body className={`min-w-[2.4rem] text-right text-sm ${percent > 0 ? '' : 'text-caption'}`}>
          {value}
        </Body>
      </View>
      {reading && <Caption className='text-xs'>{reading}</Caption>}
    </Term>
  )
}

export function FactorBars({ bars, total }) {
  const { t } = useTranslation('habitability')
  return (
    <View>
      <Body className='pb-2 text-sm font-semibold' role='heading' aria-level={3}>
        {t('factors.title', { context: total === null ? 'unscored' : undefined })}
      </Body>
      {bars.map((bar) => (
        <FactorBar key={bar.factor} {...bar} isModest={!total} />
      ))}
    </View>
  )
}
