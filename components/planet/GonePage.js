import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { Message } from '../Message.js'
import { NotePanel } from './NotePanel.js'

/** Stands in for a planet that has left the catalogue, so that its note can still be read. */
export function GonePage({ name, bottom }) {
  const { t } = useTranslation()
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 16 }}>
      <Message icon='planet-outline' text={t('planet.gone')} detail={t('planet.goneWhy')} />
      <NotePanel name={name} />
    </ScrollView>
  )
}
