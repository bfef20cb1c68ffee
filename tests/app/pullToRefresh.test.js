import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { archive, launchApp, openPlanet, openTab, press, settle } from '../support/renderApp.js'

const control = () => screen.UNSAFE_getByType(RefreshControl).props

// RefreshControl renders again straight after onRefresh, and stops the native spinner unless
// `refreshing` is true by then. So no timer or promise may run in between.
const pull = () => act(() => void control().onRefresh())

let release
beforeEach(async () => {
  await launchApp()
  release = archive.hold()
})

test.each([
  ['succeeds', null],
  ['fails', 'cutOff'],
])('the spinner shows from the pull until the download %s', async (_, failure) => {
  archive.failure = failure
  pull()
  expect(control().refreshing).toBe(true)
  await settle()
  expect(control().refreshing).toBe(true)
  release()
  await settle()
  expect(control().refreshing).toBe(false)
})

test('a refresh from About leaves it off, and a pull then joins that download', async () => {
  await openTab('About')
  await press('Refresh catalogue')
  expect(control().refreshing).toBe(false)
  await openTab('Explore')
  expect(control().refreshing).toBe(false)

  pull()
  await settle()
  expect(control().refreshing).toBe(true)
  release()
  await settle()
  expect(control().refreshing).toBe(false)
  expect(archive.requests).toHaveLength(2)
})

test.each([
  ['another tab', () => openTab('Saved')],
  ['a planet', () => openPlanet('K2-18 b')],
])('it stops when %s covers the list', async (_, cover) => {
  pull()
  await cover()
  expect(control().refreshing).toBe(false)
})
