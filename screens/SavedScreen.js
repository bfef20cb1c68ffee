import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '../components/Button.js'
import { Header } from '../components/Header.js'
import { List } from '../components/List.js'
import { Message } from '../components/Message.js'
import { Notice } from '../components/Notice.js'
import { SavedRow } from '../components/saved/SavedRow.js'
import { Screen } from '../components/Screen.js'
import { Toasts } from '../components/Toasts.js'
import { useOpenPlanet } from '../components/useOpenPlanet.js'
import { loadSaved, useSaved } from '../state/saved.js'

function NothingToList() {
  const { t } = useTranslation()
  const status = useSaved((state) => state.status)
  if (status === 'loading') return null
  if (status === 'ready') return <Message icon='star-outline' text={t('saved.empty')} />
  return (
    <Message icon='alert-circle-outline' text={t('saved.loadFailed')}>
      <Button label={t('retry')} icon='refresh' onPress={loadSaved} />
    </Message>
  )
}

function UnreadableNotice() {
  const { t } = useTranslation()
  const count = useSaved((state) => state.unreadable.length)
  return (
    <View className='px-4 py-1.5'>
      {count > 0 && <Notice text={t('saved.unreadableCount', { count })} />}
    </View>
  )
}

export function SavedScreen() {
  const { t } = useTranslation()
  const records = useSaved((state) => state.records)
  const openPlanet = useOpenPlanet()
  return (
    <Screen>
      <Header title={t('tabs.Saved')} />
      <List
        data={records}
        keyExtractor={(record) => record.planetName}
        renderItem={({ item }) => <SavedRow record={item} onOpen={openPlanet} />}
        ListHeaderComponent={UnreadableNotice}
        ListEmptyComponent={NothingToList}
      />
      <Toasts />
    </Screen>
  )
}
