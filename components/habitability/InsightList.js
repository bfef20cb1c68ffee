import { View } from 'react-native'

import { Body } from '../Typography.js'

/** The first insight sums the planet up, and the rest give its figures. */
export function InsightList({ insights: [headline, ...details] }) {
  return (
    <View className='gap-2'>
      <Body testID='insight'>{headline}</Body>
      {details.map((detail) => (
        <View key={detail} className='border-l-2 border-raised pl-3'>
          <Body className='text-sm text-white/80' testID='insight'>
            {detail}
          </Body>
        </View>
      ))}
    </View>
  )
}
