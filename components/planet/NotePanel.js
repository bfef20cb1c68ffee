import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useSavedPlanet } from '../../state/saved.js'
import { Panel } from '../Panel.js'
import { Tappable } from '../Tappable.js'
import { Body, Caption } from '../Typography.js'

export function NotePanel({ name }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const record = useSavedPlanet(name)
  if (!record?.note) return null
  return (
    <Tappable
      role='button'
      accessibilityHint={t('note.editHint')}
      onPress={() => navigation.navigate('Note', { name })}
      className='active:opacity-60'
    >
      <Panel title={t('note.yours')}>
        <Body>{record.note}</Body>
        {record.isDamaged && <Caption className='text-fair'>{t('saved.damaged')}</Caption>}
      </Panel>
    </Tappable>
  )
}
