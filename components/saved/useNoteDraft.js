import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

import { noteFrom } from '../../saved/note.js'
import { draftOf, setDraft } from '../../state/drafts.js'
import { saveNote, useSavedPlanet } from '../../state/saved.js'
import { deleteNote, savePlanet } from '../../state/undo.js'

/** The text being edited. The screen closes only once it is stored, or knowingly discarded. */
export function useNoteDraft(name) {
  const navigation = useNavigation()
  const stored = useSavedPlanet(name)?.note ?? null
  const [text, setText] = useState(() => draftOf(name) ?? stored ?? '')
  const [failure, setFailure] = useState(null)
  const [stage, setStage] = useState('editing')
  const isAsking = stage === 'asking'

  // Close and Android's Back both come here. Back also answers the question, with "keep editing".
  usePreventRemove(noteFrom(text) !== stored && stage !== 'done', () => {
    Keyboard.dismiss()
    setStage(isAsking ? 'editing' : 'asking')
  })
  useEffect(() => {
    if (stage === 'done') navigation.goBack()
  }, [stage, navigation])

  function type(typed) {
    setText(typed)
    setDraft(name, typed === stored ? null : noteFrom(typed))
  }
  const closeAfter = (action) => () => {
    action(name)
    setStage('done')
  }
  async function saveText() {
    const reason = await saveNote(name, text)
    setFailure(reason)
    if (reason === null) setStage('done')
  }
  const saveBlank = closeAfter(stored === null ? savePlanet : deleteNote)
  return {
    text,
    type,
    failure,
    hasNote: stored !== null,
    isAsking,
    save: noteFrom(text) === null ? saveBlank : saveText,
    deleteNote: closeAfter(deleteNote),
    discard: closeAfter(() => setDraft(name, null)),
    keepEditing: () => setStage('editing'),
  }
}
