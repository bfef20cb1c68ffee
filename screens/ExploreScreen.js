import { PlanetList } from '../components/explore/PlanetList.js'
import { SearchField } from '../components/explore/SearchField.js'
import { Header } from '../components/Header.js'
import { Screen } from '../components/Screen.js'
import { Toasts } from '../components/Toasts.js'
import { useOpenPlanet } from '../components/useOpenPlanet.js'

export function ExploreScreen() {
  const openPlanet = useOpenPlanet()
  return (
    <Screen>
      <Header>
        <SearchField />
      </Header>
      <PlanetList onOpen={openPlanet} />
      <Toasts />
    </Screen>
  )
}
