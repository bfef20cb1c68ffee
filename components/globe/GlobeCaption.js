import { View } from 'react-native'

import { Body, Caption } from '../Typography.js'

export function GlobeCaption({ type, detail }) {
  return (
    <View accessible>
      <Body>{type}</Body>
      <Caption>{detail}</Caption>
    </View>
  )
}
