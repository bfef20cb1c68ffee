import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Message } from '../components/Message.js'
import { NoteEditor } from '../components/saved/NoteEditor.js'
import { NoteHeader } from '../components/saved/NoteHeader.js'
import { Screen } from '../components/Screen.js'
import { loadSaved, obstacleTo, useSaved } from '../state/saved.js'

export function NoteScreen({ route }) {
  const { t } = useTranslation()
  const { name } = route.params
  const isLoading = useSaved((state) => state.status === 'loading')
  const obstacle = useSaved((state) => obstacleTo(state, name))
  useEffect(() => {
    loadSaved()
  }, [])

  // An editor that opened blank over an unread note would overwrite it.
  if (isLoading || obstacle) {
    return (
      <Screen>
        <NoteHeader />
        {obstacle && <Message icon='alert-circle-outline' text={t(obstacle)} />}
      </Screen>
    )
  }
  return (
    <Screen>
      <NoteEditor name={name} />
    </Screen>
  )
}
