import { View } from 'react-native'

import { PlanetDot } from '../PlanetDot.js'
import { Caption } from '../Typography.js'

/** Below this width, in points, an outline would be too faint to find. */
const SMALLEST_OUTLINE = 10

function Labelled({ label, height, children }) {
  return (
    <View className='shrink items-center gap-1'>
      <View className='justify-center' style={{ height }}>
        {children}
      </View>
      <Caption className='text-center text-xs'>{label}</Caption>
    </View>
  )
}

function Outline({ width }) {
  const ink = width < SMALLEST_OUTLINE ? 'bg-white' : 'border border-caption bg-caption/20'
  return (
    <View testID='yardstick' className={`rounded-full ${ink}`} style={{ width, height: width }} />
  )
}

/** The planet beside Earth and perhaps Jupiter, to a scale at which the largest is `widest` points. */
export function GlobeScale({ scale: { planet, yardsticks, spoken }, dot, widest }) {
  const largest = Math.max(planet.radius, ...yardsticks.map(({ radius }) => radius))
  const widthOf = ({ radius }) => (widest * radius) / largest
  return (
    <View accessible role='img' aria-label={spoken} className='flex-row justify-center gap-8'>
      <Labelled label={planet.label} height={widest}>
        <PlanetDot planet={dot} size={widthOf(planet)} />
      </Labelled>
      {yardsticks.map((yardstick) => (
        <Labelled key={yardstick.label} label={yardstick.label} height={widest}>
          <Outline width={widthOf(yardstick)} />
        </Labelled>
      ))}
    </View>
  )
}
