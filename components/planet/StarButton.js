import { useTranslation } from 'react-i18next'

import { removePlanet, savePlanet, useSavedPlanet } from '../../state/saved.js'
import { colors } from '../../utils/theme.js'
import { IconButton } from '../IconButton.js'

export function StarButton({ name }) {
  const { t } = useTranslation()
  const isSaved = useSavedPlanet(name) !== undefined
  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-outline'}
      color={isSaved ? colors.fair : colors.white}
      label={t(isSaved ? 'planet.unsave' : 'planet.save')}
      onPress={() => (isSaved ? removePlanet(name) : savePlanet(name))}
    />
  )
}
