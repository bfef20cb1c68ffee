import { useTranslation } from 'react-i18next'

import { useSavedPlanet } from '../../state/saved.js'
import { Panel } from '../Panel.js'
import { Body } from '../Typography.js'

export function NotePanel({ name }) {
  const { t } = useTranslation()
  const note = useSavedPlanet(name)?.note
  if (!note) return null
  return (
    <Panel title={t('note.yours')}>
      <Body selectable>{note}</Body>
    </Panel>
  )
}
