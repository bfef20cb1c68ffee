import { Image, View } from 'react-native'

import spheres from '../assets/spheres.png'
import { cellOf, SHEET } from '../globe/sphereSheet.js'
import { useIsAfterLaunch } from '../state/firstPaint.js'
import { colors } from '../utils/theme.js'

const GONE = { name: '', world: 'featureless', baseColor: colors.raised }

/**
 * A small lit sphere in a globe's colour and pattern, from a list's summary of the planet, or a
 * blank one without. Every row shows part of one picture, so a recycled row loads nothing.
 */
export function PlanetDot({ planet, size = 28 }) {
  const { name, world, baseColor } = planet ?? GONE
  const { column, row } = cellOf(name, world)
  // The picture would not have loaded by the first paint.
  const isAfterLaunch = useIsAfterLaunch()
  return (
    <View
      aria-hidden
      testID='planet-dot'
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: baseColor,
      }}
    >
      {isAfterLaunch && (
        <Image
          source={spheres}
          fadeDuration={0}
          style={{
            position: 'absolute',
            left: -column * size,
            top: -row * size,
            width: SHEET.columns * size,
            height: SHEET.rows * size,
          }}
        />
      )}
    </View>
  )
}
