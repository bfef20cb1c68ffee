import { useEffect, useMemo, useState } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { frameGlobe } from '../../globe/framing.js'
import { useReducedMotion } from '../useReducedMotion.js'
import { GlobeCanvas } from './GlobeCanvas.js'
import { createGlobeGesture } from './globeGesture.js'
import { useIsInFront } from './useIsInFront.js'

/** A globe from `useGlobe` that fills its parent and follows the fingers. */
export function GlobeView({ globe, isActive = true, isInScrollView = false, onPinchEnd }) {
  const { look, motion, lookKey } = globe
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  const isInFront = useIsInFront()
  const isReduced = useReducedMotion()
  const { radius, maxPitch } = frameGlobe(look, width, height)
  const gesture = useMemo(
    () => createGlobeGesture({ motion, radius, isInScrollView, onPinchEnd }),
    [motion, radius, isInScrollView, onPinchEnd]
  )

  useEffect(() => motion.setReduced(isReduced), [motion, isReduced])
  useEffect(() => motion.limitPitch(maxPitch), [motion, maxPitch])

  function keepSize({ nativeEvent: { layout } }) {
    setSize({ width: Math.round(layout.width), height: Math.round(layout.height) })
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
      <View testID='globe-area' collapsable={false} style={{ flex: 1 }} onLayout={keepSize}>
        {radius > 0 && (
          <GlobeCanvas
            key={`${width} ${height} ${lookKey}`}
            globe={globe}
            radius={radius}
            isRunning={isActive && isInFront}
          />
        )}
      </View>
    </GestureDetector>
  )
}
