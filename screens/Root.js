import { useLaunch } from '../state/useLaunch.js'
import { useCatalogue } from '../state/catalogue.js'
import { LoadScreen } from './LoadScreen.js'
import { Navigation } from './Navigation.js'

export function Root() {
  const isLaunched = useLaunch()
  const hasCatalogue = useCatalogue((state) => state.list !== null)
  if (!isLaunched) return null
  return hasCatalogue ? <Navigation /> : <LoadScreen />
}
