import { screen } from '@testing-library/react-native'

import { archive, launchApp, openTab, pass, press } from '../support/renderApp.js'

beforeEach(async () => {
  await launchApp()
  await openTab('About')
})

test('the last refresh’s failure shows until one succeeds', async () => {
  const failure = 'The last refresh failed. The archive could not be reached.'
  archive.isOffline = true
  await press('Refresh catalogue')
  await pass(60_000)
  expect(screen.getByText(failure)).toBeOnTheScreen()
  archive.isOffline = false
  await press('Refresh catalogue')
  expect(screen.queryByText(failure)).toBeNull()
})

test('it explains the classes, the zone, backups and the names’ source', () => {
  for (const text of [
    'Likely temperate',
    /^A score of 60 or more, and at least 50% in the checks of temperature and size/,
    'Marginal',
    /a score of 30 or more/,
    'Unlikely',
    'Insufficient data',
    /at least 2 of these/,
    /^The habitable zone is/,
    /not in its backups/,
    /International Astronomical Union/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})
