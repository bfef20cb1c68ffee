import { screen } from '@testing-library/react-native'

import { syntheticRows } from '../../scripts/standIn/syntheticRows.js'
import {
  archive,
  launchApp,
  openPlanet,
  openTab,
  press,
  restartApp,
  storage,
  typeNote,
} from '../support/renderApp.js'
import { spoil } from '../support/spoil.js'

const DAMAGED = 'The stored catalogue can’t be read'
const LIST = 'exoplanets:catalogue:1:list:0'
const COUNT = /^[\d,]+ planets$/

const edit = async (key, change) => storage.setItem(key, change(await storage.getItem(key)))

async function installWithNote() {
  await launchApp()
  await openPlanet('K2-18 b')
  await typeNote('mine')
  await press('Save')
}

test.each(['list', 'planets'])('without its stored %s, a download is offered', async (group) => {
  await installWithNote()
  await storage.removeItem(`exoplanets:catalogue:1:${group}:0`)
  await restartApp()
  expect(screen.getByText(DAMAGED)).toBeOnTheScreen()
  expect(archive.requests).toHaveLength(1)

  await press('Download again')
  await openTab('Saved')
  expect(screen.getByText('mine')).toBeOnTheScreen()
})

test('an object in place of a method’s name is damage, and no crash', async () => {
  await launchApp()
  await edit(LIST, (text) => text.replace('"Transit"', '{"a":"b"}'))
  await restartApp()
  expect(screen.getByText(DAMAGED)).toBeOnTheScreen()
  await press('Download again')
  expect(screen.getByText(COUNT)).toBeOnTheScreen()
})

test('offline, "Download again" opens a catalogue that can be read after all', async () => {
  await launchApp()
  archive.isOffline = true
  storage.isUnreadable = true
  await restartApp()
  storage.isUnreadable = false
  await press('Download again')
  expect(screen.getByText(COUNT)).toBeOnTheScreen()
  expect(archive.requests).toHaveLength(1)
})

test.each([LIST, 'exoplanets:meta'])(
  'with %s cut and room for one and a half catalogues, a download mends it',
  async (key) => {
    archive.rows = syntheticRows(100)
    await launchApp()
    storage.capacity = 1.5 * storage.bytes()
    await edit(key, (text) => text.slice(0, -9))
    await restartApp()
    await press('Download again')
    await restartApp()
    expect(screen.getByText('100 planets')).toBeOnTheScreen()
  }
)

test('whichever value is spoiled, a launch ends in the list or the offer of a download', async () => {
  await installWithNote()
  const whole = storage.entries()
  const outcomes = new Set()
  for (const [key, text] of whole) {
    for (let seed = 1; seed <= 4; seed++) {
      storage.reset([...whole, [key, spoil(text, seed)]])
      await restartApp()
      const isOffered = screen.queryByText(DAMAGED) !== null
      outcomes.add(isOffered)
      if (isOffered) await press('Download again')
      expect(screen.getByText(COUNT)).toBeOnTheScreen()
      await openTab('Saved')
      expect(screen.getByRole('heading', { name: 'Saved' })).toBeOnTheScreen()
    }
  }
  expect(outcomes.size).toBe(2)
})
