import { useEffect } from 'react'

import { NoteEditor } from '../components/saved/NoteEditor.js'
import { NoteHeader } from '../components/saved/NoteHeader.js'
import { ReadFailure } from '../components/saved/ReadFailure.js'
import { Screen } from '../components/Screen.js'
import { loadSaved, useSaved } from '../state/saved.js'

export function NoteScreen({ route }) {
  const status = useSaved((state) => state.status)
  useEffect(() => {
    loadSaved()
  }, [])

  // An editor that opened blank over an unread note would overwrite it.
  if (status === 'ready') return <NoteEditor name={route.params.name} />
  return (
    <Screen>
      <NoteHeader />
      {status === 'failed' && <ReadFailure />}
    </Screen>
  )
}
