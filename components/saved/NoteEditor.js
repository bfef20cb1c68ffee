import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, TextInput, View } from 'react-native'

import { LONGEST_NOTE, noteLength } from '../../saved/note.js'
import { colors } from '../../utils/theme.js'
import { Button } from '../Button.js'
import { Notice } from '../Notice.js'
import { Body, Caption } from '../Typography.js'
import { DiscardDialog } from './DiscardDialog.js'
import { NoteHeader } from './NoteHeader.js'
import { useNoteDraft } from './useNoteDraft.js'

export function NoteEditor({ name }) {
  const { t } = useTranslation()
  const draft = useNoteDraft(name)
  // A pasted text that is too long is kept and flagged. Cutting it would lose its end unseen.
  const length = noteLength(draft.text)
  const excess = length - LONGEST_NOTE
  const problem = excess > 0 ? t('note.tooLong', { count: excess }) : draft.failure

  // Save is in the header, where no keyboard reaches.
  const save = (
    <View className='pr-2'>
      <Button label={t('note.save')} variant='primary' disabled={excess > 0} onPress={draft.save} />
    </View>
  )
  return (
    <>
      <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }} aria-hidden={draft.isAsking}>
        <NoteHeader action={save} />
        <ScrollView keyboardShouldPersistTaps='handled' contentContainerClassName='gap-3 p-4'>
          {problem && <Notice text={problem} isError />}
          <Body className='font-semibold'>{name}</Body>
          <TextInput
            multiline
            autoFocus
            aria-label={t('note.field', { name })}
            placeholder={t('note.placeholder')}
            placeholderTextColor={colors.caption}
            value={draft.text}
            onChangeText={draft.setText}
            keyboardAppearance='dark'
            textAlignVertical='top'
            className='h-40 rounded-lg bg-panel/80 p-3 text-base text-white'
          />
          <View className='flex-row flex-wrap items-start justify-between gap-3'>
            <Caption className={excess > 0 ? 'text-danger' : 'text-caption'}>
              {t('note.length', { length, most: LONGEST_NOTE })}
            </Caption>
            <Button
              label={t('note.delete')}
              icon='trash-outline'
              variant='danger'
              disabled={!draft.hasNote}
              onPress={draft.deleteNote}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      {draft.isAsking && <DiscardDialog onKeep={draft.keepEditing} onDiscard={draft.discard} />}
    </>
  )
}
