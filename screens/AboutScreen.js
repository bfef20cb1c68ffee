import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Button } from '../components/Button.js'
import { Header } from '../components/Header.js'
import { Panel } from '../components/Panel.js'
import { Screen } from '../components/Screen.js'
import { Toasts } from '../components/Toasts.js'
import { Body, Caption } from '../components/Typography.js'
import { calendarDate, planetCount } from '../localization/phrases.js'
import { useDownload } from '../state/useDownload.js'
import { useCatalogueMeta } from '../state/usePlanets.js'

const TOPICS = ['method', 'privacy', 'credit']

function CataloguePanel() {
  const { t } = useTranslation()
  const meta = useCatalogueMeta()
  const { status, start } = useDownload()
  const isRefreshing = status === 'refreshing'
  return (
    <Panel title={t('about.catalogue')}>
      <View>
        <Body className='font-display text-3xl'>{planetCount(meta.planetCount, t)}</Body>
        <Caption>{t('about.downloaded', { date: calendarDate(meta.fetchedAt, t) })}</Caption>
      </View>
      <Button
        label={t(isRefreshing ? 'refresh.running' : 'refresh.action')}
        icon='refresh'
        disabled={isRefreshing}
        onPress={start}
      />
    </Panel>
  )
}

export function AboutScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header title={t('tabs.About')} />
      <ScrollView contentContainerClassName='gap-3 px-4 pb-4 pt-3'>
        <CataloguePanel />
        {TOPICS.map((topic) => (
          <Panel key={topic} title={t(`about.${topic}`)}>
            {t(`about.${topic}Text`, { returnObjects: true }).map((paragraph) => (
              <Body key={paragraph} className='text-sm'>
                {paragraph}
              </Body>
            ))}
          </Panel>
        ))}
      </ScrollView>
      <Toasts />
    </Screen>
  )
}
