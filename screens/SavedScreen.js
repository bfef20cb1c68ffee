import { useScrollToTop } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Header } from '../components/Header.js'
import { List } from '../components/List.js'
import { Message } from '../components/Message.js'
import { ReadFailure } from '../components/saved/ReadFailure.js'
import { SavedRow } from '../components/saved/SavedRow.js'
import { Screen } from '../components/Screen.js'
import { Toasts } from '../components/Toasts.js'
import { useOpenPlanet } from '../components/useOpenPlanet.js'
import { useSaved, useSavedPlanets } from '../state/saved.js'

const GAP_UNDER_HEADER = <View className='h-3' />
const ROOM_FOR_TOAST = <View className='h-24' />

function NothingToList() {
  const { t } = useTranslation()
  const status = useSaved((state) => state.status)
  if (status === 'loading') return null
  if (status === 'failed') return <ReadFailure />
  return <Message icon='star-outline' text={t('saved.empty')} />
}

export function SavedScreen() {
  const { t } = useTranslation()
  const records = useSavedPlanets()
  const list = useRef(null)
  useScrollToTop(list)
  const openPlanet = useOpenPlanet()
  return (
    <Screen>
      <Header title={t('tabs.Saved')} />
      <List
        ref={list}
        testID='saved-list'
        subject={records[0]?.planetName}
        data={records}
        keyExtractor={(record) => record.planetName}
        renderItem={({ item }) => <SavedRow record={item} onOpen={openPlanet} />}
        ListHeaderComponent={GAP_UNDER_HEADER}
        ListFooterComponent={ROOM_FOR_TOAST}
        ListEmptyComponent={NothingToList}
      />
      <Toasts />
    </Screen>
  )
}
