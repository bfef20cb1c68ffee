import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '../Button.js'
import { Heading } from '../Typography.js'

/** Covers its screen. It is no native modal, since iOS cannot close two of those at once. */
export function DiscardDialog({ onKeep, onDiscard }) {
  const { t } = useTranslation()
  return (
    <View
      role='alertdialog'
      aria-modal
      aria-label={t('note.discardQuestion')}
      className='absolute inset-0 justify-center bg-space/70 px-6'
    >
      <View className='gap-3 rounded-lg border border-raised bg-sheet p-5'>
        <Heading className='pb-1 text-center text-lg'>{t('note.discardQuestion')}</Heading>
        <Button label={t('note.keepEditing')} variant='primary' onPress={onKeep} />
        <Button label={t('note.discard')} variant='danger' onPress={onDiscard} />
      </View>
    </View>
  )
}
