import { memo } from 'react'
import { Text, View } from 'react-native'

import { summaryAt } from '../../catalogue/list.js'
import { formatLightYears } from '../../utils/format.js'
import { PlanetDot } from '../PlanetDot.js'
import { ScoreBadge } from '../ScoreBadge.js'
import { Tappable } from '../Tappable.js'

const joined = (parts, separator) => parts.filter(Boolean).join(separator)

function wordRow(planet, otherName, showsYear, t) {
  const { name, hostName, discoveryMethod, distanceLy, total, verdict } = planet
  const origin = joined([hostName, discoveryMethod, showsYear && planet.discoveryYear], ' · ')
  const figure = distanceLy === null ? null : formatLightYears(distanceLy)
  const spoken = [
    name,
    otherName && t('row.otherName', { name: otherName }),
    planet.disputed === 1 && t('row.disputed'),
    origin,
    t(`portrait:kinds.${planet.kind}`),
    total !== null && t('row.score', { total }),
    t(`habitability:classes.${verdict}`),
    figure && t('properties:units.lightYears', { figure }),
  ]
  return {
    origin,
    distance: figure ? t('row.lightYears', { figure }) : t('properties:missing'),
    spoken: joined(spoken, ', '),
  }
}

export const PlanetRow = memo(function PlanetRow({ list, row, otherName, showsYear, onOpen, t }) {
  const planet = summaryAt(list, row)
  const { origin, distance, spoken } = wordRow(planet, otherName, showsYear, t)
  return (
    <Tappable
      role='button'
      aria-label={spoken}
      testID='planet-row'
      onPress={() => onOpen(planet.name)}
      className='mx-4 mb-1.5 flex-row items-center gap-3 rounded-lg bg-panel/70 px-3 py-2.5 active:opacity-60'
    >
      <PlanetDot planet={planet} />
      <View className='flex-1 gap-0.5'>
        <Text className='type-heading'>{planet.name}</Text>
        {otherName && <Text className='type-body text-sm'>{otherName}</Text>}
        <Text className='type-caption'>
          {planet.disputed === 1 && (
            <Text className='font-semibold text-fair'>{t('row.disputed')} · </Text>
          )}
          {origin}
        </Text>
      </View>
      <View className='items-end gap-0.5'>
        <ScoreBadge total={planet.total} verdict={planet.verdict} />
        <Text className='type-caption'>{distance}</Text>
      </View>
    </Tappable>
  )
})
