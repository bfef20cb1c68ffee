import { Image, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { css } from 'react-native-reanimated'

import farStars from '../assets/stars-far.png'
import nearStars from '../assets/stars-near.png'
import { useIsInFront } from './useIsInFront.js'
import { useReducedMotion } from './useReducedMotion.js'

const MARGIN = 60

/** A new screen has better uses for its first frames, and the drift starts too slowly to see. */
const DELAY_MS = 2000

const drift = (points, seconds) => ({
  animationName: css.keyframes({
    to: { transform: [{ translateX: -points / 2 }, { translateY: -points }] },
  }),
  animationDelay: DELAY_MS,
  animationDuration: seconds * 1000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
})

const LAYERS = [
  { source: farStars, motion: drift(MARGIN / 3, 50) },
  { source: nearStars, motion: drift(MARGIN, 50) },
]

/**
 * Two layers of stars that drift at different speeds. Each of their frames is work for the UI
 * thread, seen or not, so they pause on a covered screen and in the background.
 */
export function Starfield() {
  const isStill = useReducedMotion()
  const animationPlayState = useIsInFront() ? 'running' : 'paused'
  const { width, height } = useWindowDimensions()
  const size = { width: width + MARGIN, height: height + MARGIN }
  return (
    <View aria-hidden className='pointer-events-none absolute inset-0 overflow-hidden'>
      {LAYERS.map(({ source, motion }, layer) => (
        <Animated.View
          key={layer}
          testID='stars'
          style={[StyleSheet.absoluteFill, size, !isStill && { ...motion, animationPlayState }]}
        >
          <Image source={source} resizeMode='cover' fadeDuration={0} style={size} />
        </Animated.View>
      ))}
    </View>
  )
}
