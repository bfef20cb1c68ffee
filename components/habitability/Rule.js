import { View } from 'react-native'

/** The hairline between a card's sections. */
export const Rule = () => <View className='my-1 h-[1px] bg-white/10' />
