import { useDeferredValue, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { PlanetGlobe } from '../globe/PlanetGlobe.js'
import { HabitabilityCard } from '../habitability/HabitabilityCard.js'
import { Notice } from '../Notice.js'
import { Comparison } from './Comparison.js'
import { KeyFacts } from './KeyFacts.js'
import { NotePanel } from './NotePanel.js'
import { PropertySheet } from './PropertySheet.js'

export function PlanetPage({ details, bottom, onExpand }) {
  const { t } = useTranslation()
  const { planet } = details
  const globeHeight = useRef(Infinity)
  const [isGlobeInView, setGlobeInView] = useState(true)
  // The bars and the tables start below the fold, so the first paint does not wait for them.
  const isWhole = useDeferredValue(true, false)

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
        <HabitabilityCard details={details} isWhole={isWhole} />
        {isWhole && <Comparison details={details} />}
        {isWhole && <PropertySheet details={details} />}
      </View>
    </ScrollView>
  )
}
