import { View } from 'react-native'

import { colors } from '../utils/theme.js'
import { Icon } from './Icon.js'

// So that colour is not the only sign of the type.
const SYMBOLS = {
  ice: 'snow',
  'temperate-rocky': 'earth',
  desert: 'sunny',
  lava: 'flame',
  ocean: 'water',
  'gas-giant': 'reorder-three',
  'ice-giant': 'cloud',
  unknown: 'help',
}

/** A planet's colour and kind. A planet that has left the catalogue has neither. */
export function PlanetDot({ color = colors.caption, kind = 'unknown' }) {
  return (
    <View
      className='h-6 w-6 items-center justify-center rounded-full'
      style={{ backgroundColor: color }}
    >
      <Icon name={SYMBOLS[kind] ?? 'ellipse'} size={14} color={`${colors.space}cc`} />
    </View>
  )
}
