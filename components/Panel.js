import { View } from 'react-native'

import { Heading } from './Typography.js'

export function Panel({ title, children, testID }) {
  return (
    <View className='gap-3 rounded-lg bg-panel/70 p-4' testID={testID}>
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  )
}
