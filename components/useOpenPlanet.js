import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { Keyboard } from 'react-native'

/**
 * Opens a planet's page. From another planet's page it takes that one's place, so that only one
 * globe lives and Back returns to the list.
 */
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
