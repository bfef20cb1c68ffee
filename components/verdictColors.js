import { colors } from '../utils/theme.js'

export const VERDICT_COLORS = {
  temperate: colors.good,
  marginal: colors.fair,
  unlikely: colors.caption,
  unknown: colors.caption,
}
