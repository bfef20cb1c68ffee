import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg'

import { lighten, toCss, vary } from '../../globe/color.js'

/** A disc in the planet's colour, lit as the globe is: until that is drawn, or where it cannot be. */
export function FlatGlobe({ look: { baseColor, traits }, radius }) {
  const gradientId = `disc${useId().replace(/\W/g, '')}`
  const [x, y] = [0.5 + 0.36 * traits.toStar[0], 0.5 - 0.36 * traits.toStar[1]]
  const shade = (brightness) => toCss(vary(baseColor, { brightness }))
  return (
    <Svg width='100%' height='100%' style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx={x} cy={y} fx={x} fy={y} r='0.74'>
          <Stop offset='0' stopColor={toCss(lighten(baseColor, 0.1))} />
          <Stop offset='0.45' stopColor={shade(0.74)} />
          <Stop offset='0.78' stopColor={shade(0.32)} />
          <Stop offset='1' stopColor={shade(0.08)} />
        </RadialGradient>
      </Defs>
      <Circle cx='50%' cy='50%' r={radius} fill={`url(#${gradientId})`} />
    </Svg>
  )
}
