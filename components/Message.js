import { View } from 'react-native'

import { colors } from '../utils/theme.js'
import { Icon } from './Icon.js'
import { Body, Caption } from './Typography.js'

/** An empty or failed state: what happened, and below it what to do next. */
export function Message({ icon, text, detail, children }) {
  return (
    <View className='items-center gap-4 px-6 py-10'>
      {icon && <Icon name={icon} size={40} color={colors.caption} />}
      <View className='max-w-full gap-2'>
        <Body className='text-center text-lg'>{text}</Body>
        {detail && <Caption className='text-center'>{detail}</Caption>}
      </View>
      {children}
    </View>
  )
}
