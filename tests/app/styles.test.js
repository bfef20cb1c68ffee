import { screen } from '@testing-library/react-native'

import { colors } from '../../utils/theme.js'
import { launchApp, press } from '../support/renderApp.js'

test('classes reach the views, and a utility overrides a text’s defaults', async () => {
  await launchApp()
  expect(screen.getByText('EXOPLANETS')).toHaveStyle({ fontFamily: 'Baumans', fontSize: 30 })
  expect(screen.getByRole('switch')).toHaveStyle({ minHeight: 44 })
  expect(screen.getByText('Imaging')).toHaveStyle({ color: colors.white, fontSize: 14 })
  await press('Imaging', 'checkbox')
  expect(screen.getByText('Imaging')).toHaveStyle({ color: colors.space })
})
