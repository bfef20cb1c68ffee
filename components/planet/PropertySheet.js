import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { propertySheet } from '../../planet/sheet.js'
import { Panel } from '../Panel.js'
import { Body, Caption } from '../Typography.js'

function Property({ field, label, text, note, t }) {
  const spoken = [label, text ?? t('properties:missingSpoken'), note].filter(Boolean).join(', ')
  return (
    <View
      accessible
      role='group'
      aria-label={spoken}
      testID={`property-${field}`}
      className='flex-row flex-wrap justify-between gap-x-4 border-t border-white/10 py-2.5'
    >
      <Caption>{label}</Caption>
      <Body className='shrink grow text-right text-sm'>
        {note && (
          <Caption className='text-fair'>
            {note}
            {'  '}
          </Caption>
        )}
        {text ?? t('properties:missing')}
      </Body>
    </View>
  )
}

export const PropertySheet = memo(function PropertySheet({ details }) {
  const { t } = useTranslation()
  return propertySheet(details, t).map(({ group, title, properties }) => (
    <Panel key={group} title={title}>
      <View className='-mb-2.5'>
        {properties.map((property) => (
          <Property key={property.field} {...property} t={t} />
        ))}
      </View>
    </Panel>
  ))
})
