import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ZoneStrip } from '../svg/ZoneStrip.js'
import { Body, Caption } from '../Typography.js'

/** The strip, with the planet's place also in words, which grow with the reader's text size. */
export function ZoneChart({ starlight, limits, place, basis }) {
  const { t } = useTranslation('habitability')
  const placeName = t(`zone.places.${place}`)
  return (
    <View className='gap-2'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <Body className='text-sm font-semibold'>{t('zone.title')}</Body>
        <Body className='shrink text-sm'>{placeName}</Body>
      </View>
      <ZoneStrip
        starlight={starlight}
        limits={limits}
        label={t('zone.spoken', { place: placeName })}
      />
      <Caption>{t('zone.key', { band: t(`zone.bands.${basis}`) })}</Caption>
    </View>
  )
}
