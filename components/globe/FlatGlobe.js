import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg'

import { lighten, toCss, vary } from '../../globe/color.js'

/** A shaded disc in the planet's colours, until the globe is drawn or where it cannot be. */
export function FlatGlobe({ look: { baseColor: color }, radius }) {
  const gradientId = `disc-${color.map((part) => Math.round(part * 255)).join('-')}`
  return (
    <Svg width='100%' height='100%' style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx='0.28' cy='0.34' fx='0.28' fy='0.34' r='0.8'>
          <Stop offset='0' stopColor={toCss(lighten(color, 0.25))} />
          <Stop offset='0.4' stopColor={toCss(color)} />
          <Stop offset='1' stopColor={toCss(vary(color, { brightness: 0.1 }))} />
        </RadialGradient>
      </Defs>
      <Circle cx='50%' cy='50%' r={radius} fill={`url(#${gradientId})`} />
    </Svg>
  )
}
