import { createInstance } from 'i18next'

import common from './en/common.js'
import globe from './en/globe.js'
import habitability from './en/habitability.js'
import insights from './en/insights.js'
import portrait from './en/portrait.js'
import properties from './en/properties.js'
import terms from './en/terms.js'

/** Free of React, so that scripts word things as the app does. App.js hands it to the views. */
export const i18n = createInstance({
  lng: 'en',
  resources: { en: { common, globe, habitability, insights, portrait, properties, terms } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
})

i18n.init()
