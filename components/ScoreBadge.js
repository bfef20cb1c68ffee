import { Text } from 'react-native'

import { VERDICT_COLORS } from './verdictColors.js'

export function ScoreBadge({ total, verdict }) {
  const color = VERDICT_COLORS[verdict]
  return (
    <Text
      className='min-w-10 overflow-hidden rounded-md px-2 py-0.5 text-center text-sm font-bold'
      style={{ color, backgroundColor: `${color}24` }}
    >
      {total ?? '—'}
    </Text>
  )
}
