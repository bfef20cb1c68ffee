import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import { frameGlobe } from '../../globe/framing.js'
import { useReducedMotion } from '../useReducedMotion.js'
import { FlatGlobe } from './FlatGlobe.js'
import { GlobeCanvas } from './GlobeCanvas.js'
import { createGlobeGesture } from './globeGesture.js'

const FADE_MS = 240
const FADING_OUT = { opacity: 0, transitionProperty: 'opacity', transitionDuration: FADE_MS }

/**
 * A globe from `useGlobe` that fills its parent and follows the fingers. A disc holds its place
 * from the first paint, framed by `expectedSize` until the view has been measured.
 */
export function GlobeView({ globe, expectedSize, isActive = true, isInScrollView, onPinchEnd }) {
  const { look, motion, lookKey, description } = globe
  const [size, setSize] = useState(null)
  const [status, setStatus] = useState('blank')
  const isReduced = useReducedMotion()
  const { width, height } = size ?? expectedSize
  const { radius, maxPitch } = frameGlobe(look, width, height)
  const isDrawn = status === 'baking' || status === 'sharp'
  const gesture = useMemo(
    () => createGlobeGesture({ motion, radius, isInScrollView, onPinchEnd }),
    [motion, radius, isInScrollView, onPinchEnd]
  )

  useEffect(() => motion.setReduced(isReduced), [motion, isReduced])
  useEffect(() => motion.limitPitch(maxPitch), [motion, maxPitch])

  function keepSize({ nativeEvent: { layout } }) {
    // In a browser, a covered view has no size.
    const isShown = layout.width > 0 && layout.height > 0
    setSize(isShown ? { width: Math.round(layout.width), height: Math.round(layout.height) } : null)
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
      <View
        accessible
        role='img'
        aria-label={description}
        aria-busy={status === 'blank' || status === 'baking'}
        testID='globe'
        collapsable={false}
        style={{ flex: 1 }}
        onLayout={keepSize}
      >
        {/* A browser paints a lost context white. */}
        <View style={[StyleSheet.absoluteFill, status === 'unavailable' && { opacity: 0 }]}>
          {size && (
            <GlobeCanvas
              key={`${width} ${height} ${lookKey}`}
              look={look}
              motion={motion}
              isActive={isActive}
              onStatus={setStatus}
            />
          )}
        </View>
        <Animated.View
          testID='flat-globe'
          style={[StyleSheet.absoluteFill, isDrawn && (isReduced ? { opacity: 0 } : FADING_OUT)]}
        >
          <FlatGlobe look={look} radius={radius * motion.pose.zoom} />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
