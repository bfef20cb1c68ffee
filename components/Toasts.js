import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { undoLosses } from '../state/saved.js'
import { useToast } from '../state/toast.js'
import { useUndo } from '../state/undo.js'
import { colors } from '../utils/theme.js'
import { Button } from './Button.js'
import { Icon } from './Icon.js'
import { Body } from './Typography.js'

function Toast({ text, detail, isError, action }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text)
  }, [text])
  return (
    <View
      role='alert'
      className='min-h-14 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 rounded-lg bg-raised px-4 py-2'
    >
      {isError && <Icon name='alert-circle' color={colors.danger} />}
      <View className='min-w-[6rem] flex-1'>
        <Body className='text-sm font-semibold'>{text}</Body>
        {detail && <Body className='text-sm'>{detail}</Body>}
      </View>
      {action}
    </View>
  )
}

function UndoToast({ losses }) {
  const { t } = useTranslation()
  const planets = losses.filter(({ kind }) => kind === 'planet')
  const text =
    planets.length === 0
      ? t('note.deleted')
      : t('saved.removed', { count: planets.length, name: planets[0].record.planetName })
  const undo = <Button label={t('saved.undo')} variant='primary' onPress={undoLosses} />
  return <Toast text={text} action={undo} />
}

/** Sits at the foot of a screen. Undo has its own toast, so that no message can push it away. */
export function Toasts({ bottom = 0 }) {
  const isFocused = useIsFocused()
  const toast = useToast((state) => state.toast)
  const losses = useUndo((state) => state.losses)
  if (!isFocused || (!toast && losses.length === 0)) return null
  return (
    <View className='absolute left-4 right-4 gap-2' style={{ bottom: bottom + 12 }}>
      {toast && <Toast {...toast} />}
      {losses.length > 0 && <UndoToast losses={losses} />}
    </View>
  )
}
