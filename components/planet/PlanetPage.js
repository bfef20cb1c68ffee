import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { PlanetGlobe } from '../globe/PlanetGlobe.js'
import { HabitabilityCard } from '../habitability/HabitabilityCard.js'
import { Notice } from '../Notice.js'
import { Comparison } from './Comparison.js'
import { KeyFacts } from './KeyFacts.js'
import { NotePanel } from './NotePanel.js'
import { PropertySheet } from './PropertySheet.js'
import { useStage } from './useStage.js'

// The first paint holds the globe and the top of the card. These follow it.
const WHOLE_CARD = 1
const TABLES = 2

export function PlanetPage({ details, bottom, onExpand }) {
  const { t } = useTranslation()
  const { planet } = details
  const globeHeight = useRef(Infinity)
  const [isGlobeInView, setGlobeInView] = useState(true)
  const stage = useStage(TABLES)

  const keepGlobeHeight = ({ nativeEvent: { layout } }) => {
    // In a browser, a covered page reports no height.
    if (layout.height > 0) globeHeight.current = layout.height
  }
  return (
    <ScrollView
      testID='planet-page'
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setGlobeInView(nativeEvent.contentOffset.y < globeHeight.current)
      }
      contentContainerStyle={{ paddingBottom: bottom + 16 }}
    >
      <View onLayout={keepGlobeHeight}>
        <PlanetGlobe details={details} isActive={isGlobeInView} onExpand={onExpand} />
      </View>
      <View className='gap-3 px-4 pt-2'>
        <KeyFacts planet={planet} />
        {planet.extra.disputed === 1 && <Notice text={t('planet.disputed')} />}
        <NotePanel name={planet.name} />
        <HabitabilityCard details={details} isWhole={stage >= WHOLE_CARD} />
        {stage >= TABLES && <Comparison details={details} />}
        {stage >= TABLES && <PropertySheet details={details} />}
      </View>
    </ScrollView>
  )
}
