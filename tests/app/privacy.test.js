import { screen } from '@testing-library/react-native'
import { reloadAppAsync } from 'expo'

import { QUERY } from '../../catalogue/archive/query.js'
import { useCatalogue } from '../../state/catalogue.js'
import { DOCUMENTED_KEY } from '../privacy/reviewed.js'
import {
  archive,
  launchApp,
  openPlanet,
  openTab,
  pass,
  press,
  restartApp,
  search,
  storage,
  typeNote,
} from '../support/renderApp.js'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }))

const otherWaysOut = { fetch: jest.fn(), WebSocket: jest.fn() }
beforeAll(() => Object.assign(global, otherWaysOut))

async function tourApp() {
  await search('a private search')
  await press('Clear filters')
  await press('Transit', 'checkbox')
  await press('Potentially habitable only', 'switch')
  await press(/^Year/, 'radio')
  await openPlanet('TRAPPIST-1 e')
  await press(/full screen/i)
  await press(/^Close/)
  await typeNote('a private note')
  await press('Save')
  await press('Back')
  await openTab('Saved')
  await press('Remove TRAPPIST-1 e')
  await press('Undo')
  await openTab('About')
  await pass(60_000)
}

test('the only request is the same anonymous GET, at first launch and on refresh', async () => {
  await launchApp()
  await tourApp()
  await restartApp()
  expect(archive.requests).toHaveLength(1)

  await openTab('About')
  await press('Refresh catalogue')
  expect(archive.requests).toHaveLength(2)
  for (const { method, url, headers, body, withCredentials } of archive.requests) {
    expect(`${method} ${url.origin}${url.pathname}`).toBe(
      'GET https://exoplanetarchive.ipac.caltech.edu/TAP/sync'
    )
    expect([...url.searchParams]).toEqual([
      ['query', QUERY],
      ['format', 'json'],
    ])
    expect(Object.keys(headers)).toEqual(['Accept'])
    expect({ body, withCredentials }).toEqual({ body: null, withCredentials: false })
  }
  for (const wayOut of Object.values(otherWaysOut)) expect(wayOut).not.toHaveBeenCalled()
})

test('two installs store the same documented things: no identifier, and no search', async () => {
  const installAndUse = async () => {
    storage.reset()
    jest.setSystemTime(0)
    await launchApp()
    await tourApp()
    screen.unmount()
    return storage.entries()
  }
  const first = await installAndUse()
  for (const [key] of first) expect(key).toMatch(DOCUMENTED_KEY)
  expect(JSON.stringify(first)).not.toContain('private search')
  expect(await installAndUse()).toEqual(first)
})

test('a crash offers a restart, and sends and stores nothing', async () => {
  await launchApp()
  const before = storage.entries()
  const log = jest.spyOn(console, 'error').mockImplementation(() => {})
  useCatalogue.getState().list.nameIndex = null
  await search('anything')
  log.mockRestore()

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  await press('Restart')
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
  expect(archive.requests).toHaveLength(1)
  expect(storage.entries()).toEqual(before)
})
