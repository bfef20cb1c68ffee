import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Tappable } from '../Tappable.js'
import { Meaning, TERM_MARK } from '../Term.js'
import { Body, Caption } from '../Typography.js'

function Part({ part, label, percent, isCostliest, isModest, isOpen, onPress }) {
  const { t } = useTranslation('habitability')
  const color = isModest ? 'text-caption' : isCostliest ? 'text-fair' : ''
  return (
    <Tappable
      role='button'
      aria-label={t('parts.spoken', { label, percent })}
      aria-expanded={isOpen}
      testID={`part-${part}`}
      onPress={onPress}
      className={`min-h-11 grow items-center rounded-lg px-1 py-2 active:opacity-60 ${isOpen ? 'bg-raised' : 'bg-raised/40'}`}
    >
      <Body className={`font-semibold ${isModest ? 'text-sm' : 'text-lg leading-tight'} ${color}`}>
        {t('percent', { percent })}
      </Body>
      <Body className={`text-xs text-white/80 ${TERM_MARK}`}>{label}</Body>
    </Tappable>
  )
}

/** The total as a product of three parts, with a sentence on the lowest, or on the one tapped. */
export function ScoreParts({ parts, cost, isModest }) {
  const { t } = useTranslation('habitability')
  const [openPart, setOpenPart] = useState(null)
  const open = parts.find(({ part }) => part === openPart)

  return (
    <View className='gap-3'>
      <View
        role='group'
        aria-label={t('parts.group')}
        className='flex-row flex-wrap items-center gap-1'
      >
        {parts.map((one, index) => (
          <Fragment key={one.part}>
            {index > 0 && <Caption>{t('parts.times')}</Caption>}
            <Part
              {...one}
              isModest={isModest}
              isOpen={one === open}
              onPress={() => setOpenPart(one === open ? null : one.part)}
            />
          </Fragment>
        ))}
      </View>
      {open && <Meaning>{open.meaning}</Meaning>}
      {!open && cost && (
        <Body className='text-sm' testID='score-cost'>
          <Body className='text-sm font-semibold text-fair'>{t('cost.label')}</Body> {cost}
        </Body>
      )}
    </View>
  )
}
