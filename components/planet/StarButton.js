import { useTranslation } from 'react-i18next'

import { useSavedPlanet } from '../../state/saved.js'
import { removePlanet, savePlanet } from '../../state/undo.js'
import { colors } from '../../utils/theme.js'
import { IconButton } from '../IconButton.js'

/** Saves or removes the planet. If a note would go with it, `onAsk` is called instead. */
export function StarButton({ name, onAsk }) {
  const { t } = useTranslation()
  const record = useSavedPlanet(name)
  function toggle() {
    if (!record) savePlanet(name)
    else if (record.note) onAsk()
    else removePlanet(name)
  }
  return (
    <IconButton
      icon={record ? 'star' : 'star-outline'}
      color={record ? colors.fair : colors.white}
      label={t(record ? 'planet.unsave' : 'planet.save')}
      onPress={toggle}
    />
  )
}
