import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Header } from '../Header.js'
import { IconButton } from '../IconButton.js'

export function NoteHeader({ action }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const close = <IconButton icon='close' label={t('note.close')} onPress={navigation.goBack} />
  return <Header title={t('note.title')} leading={close} trailing={action} />
}
