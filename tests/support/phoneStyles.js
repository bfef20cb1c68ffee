// Takes the place of global.css, so that views in Jest get the styles they get on a phone.
import 'react-native-css-interop/dist/runtime/components'

import { StyleSheet } from 'nativewind'

StyleSheet.registerCompiled(JSON.parse(process.env.PHONE_STYLES))
