import { useTranslation } from 'react-i18next'

import { Title } from './Typography.js'

/** A logo, so it keeps its size when text is enlarged. */
export function Wordmark({ size }) {
  const { t } = useTranslation()
  return (
    <Title allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.2 }}>
      {t('wordmark')}
    </Title>
  )
}
