import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { Keyboard } from 'react-native'

export function useOpenPlanet() {
  const navigation = useNavigation()
  return useCallback(
    (name) => {
      Keyboard.dismiss()
      navigation.navigate('Planet', { name })
    },
    [navigation]
  )
}
