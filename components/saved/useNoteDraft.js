import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

import { noteFrom } from '../../saved/note.js'
import { saveNote, useSavedPlanet } from '../../state/saved.js'

/** The text being edited. The screen closes only once it is stored, or knowingly discarded. */
export function useNoteDraft(name) {
  const navigation = useNavigation()
  const stored = useSavedPlanet(name)?.note ?? null
  const [text, setText] = useState(stored ?? '')
  const [failure, setFailure] = useState(null)
  const [stage, setStage] = useState('editing')

  usePreventRemove(noteFrom(text) !== stored && stage !== 'done', () => {
    Keyboard.dismiss()
    setStage('asking')
  })
  useEffect(() => {
    if (stage === 'done') navigation.goBack()
  }, [stage, navigation])

  const store = async (newText) => {
    const reason = await saveNote(name, newText)
    setFailure(reason)
    if (reason === null) setStage('done')
  }
  return {
    text,
    setText,
    failure,
    hasNote: stored !== null,
    isAsking: stage === 'asking',
    save: () => store(text),
    deleteNote: () => store(''),
    discard: () => setStage('done'),
    keepEditing: () => setStage('editing'),
  }
}
