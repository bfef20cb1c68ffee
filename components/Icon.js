import Ionicons from '@expo/vector-icons/Ionicons'

import { colors } from '../utils/theme.js'

/** An Ionicon. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color = colors.white }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}
