import { GLView } from 'expo-gl'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { createPlayer } from '../../globe/player.js'
import { ErrorBoundary } from '../ErrorBoundary.js'
import { FlatGlobe } from './FlatGlobe.js'

/** The shader smooths its own edges, and one rectangle needs no depth. */
const WEB_CONTEXT = { antialias: false, depth: false }

/** Required here, so that three is in the bundle but is not evaluated until a planet opens. */
const loadScene = () => require('../../globe/scene.js')

/** One look at one size: a phone's drawing buffer cannot be resized, so give it a new key. */
export function GlobeCanvas({ globe, radius, isRunning }) {
  const { look, motion, description } = globe
  const [status, setStatus] = useState('baking')
  const [player] = useState(() =>
    createPlayer({
      motion,
      createScene: (gl) => loadScene().createScene(gl, look),
      onStatus: setStatus,
    })
  )

  useEffect(() => {
    motion.onChange(player.wake)
    return () => {
      motion.onChange(null)
      player.release()
    }
  }, [motion, player])

  useEffect(() => player.setRunning(isRunning), [player, isRunning])

  return (
    <View
      accessible
      role='img'
      aria-label={description}
      aria-busy={status === 'baking'}
      testID='globe'
      style={StyleSheet.absoluteFill}
    >
      {/* GLView throws in a browser with no WebGL at all. */}
      <ErrorBoundary fallback={null} onError={player.loseContext}>
        <GLView
          style={[StyleSheet.absoluteFill, status === 'unavailable' && { opacity: 0 }]}
          msaaSamples={0}
          webglContextAttributes={WEB_CONTEXT}
          onContextCreate={player.takeContext}
          onContextLost={player.loseContext}
        />
      </ErrorBoundary>
      {status === 'unavailable' && <FlatGlobe color={look.baseColor} radius={radius} />}
    </View>
  )
}
