import { reloadAppAsync } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../components/Button.js'
import { Message } from '../components/Message.js'
import { Splash } from '../components/Splash.js'

export function CrashScreen() {
  const { t } = useTranslation()
  useEffect(() => {
    SplashScreen.hide()
  }, [])
  return (
    <Splash>
      <Message text={t('crash.title')} detail={t('crash.text')}>
        <Button label={t('crash.restart')} variant='primary' onPress={() => reloadAppAsync()} />
      </Message>
    </Splash>
  )
}
