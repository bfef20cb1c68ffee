import { act, fireEvent, screen } from '@testing-library/react-native'

import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'
import {
  archive,
  launchApp,
  noteField,
  openPlanet,
  openTab,
  pass,
  press,
  restartApp,
  settle,
  storage,
  typeNote,
} from '../support/renderApp.js'
import { snapshotRows, SNAPSHOTS, withSnapshots } from '../support/snapshots.js'

const EMPTY = 'No saved planets yet — tap the star on any planet.'
const WRITE_FAILED = 'Couldn’t save the change. This device may be full.'

const keyOf = (name) => `exoplanets:saved:${name}`
const storedNote = async (name) => JSON.parse(await storage.getItem(keyOf(name)))?.note

// The list reuses its rows, so their order on screen is that of their offsets.
function savedNames() {
  const offsetOf = (view) => view.props.style?.top ?? offsetOf(view.parent)
  return screen
    .queryAllByRole('button', { name: /^Remove / })
    .sort((a, b) => offsetOf(a) - offsetOf(b))
    .map((button) => button.props.accessibilityLabel.replace('Remove ', ''))
}

async function saveWithNote(name, note) {
  await openPlanet(name)
  await typeNote(note)
  await press('Save')
  await press('Back')
}

/** Ends a swipe on the only row. The gesture itself is tested in the browser. */
async function swipeAway() {
  const row = screen.UNSAFE_root.find(({ props }) => props.onSwipeableWillOpen)
  await act(async () => row.props.onSwipeableWillOpen('left'))
  await settle()
}

beforeEach(launchApp)

test('acceptance 9: a note saves its planet at the top, and outlasts a restart', async () => {
  await openPlanet('K2-18 b')
  await press('Save planet')
  await press('Back')
  await saveWithNote('TOI-700 d', 'check later\nsecond line')
  await restartApp()
  await openTab('Saved')
  expect(savedNames()).toEqual(['TOI-700 d', 'K2-18 b'])
  expect(screen.getByText('check later')).toBeOnTheScreen()
})

describe('removing', () => {
  test('acceptance 10: Undo after a swipe restores the planet and its note', async () => {
    await saveWithNote('K2-18 b', 'check later')
    await openTab('Saved')
    await swipeAway()
    expect(screen.getByText(EMPTY)).toBeOnTheScreen()
    await press('Undo')
    expect(screen.getByText('check later')).toBeOnTheScreen()
    expect(await storedNote('K2-18 b')).toBe('check later')
    expect(screen.queryByText('Undo')).toBeNull()
  })

  test('Undo is offered for 4 s', async () => {
    await saveWithNote('K2-18 b', 'gone soon')
    await openTab('Saved')
    await swipeAway()
    await pass(3900)
    expect(screen.getByText('Removed K2-18 b')).toBeOnTheScreen()
    await pass(100)
    expect(screen.queryByText('Undo')).toBeNull()
    expect(await storage.getItem(keyOf('K2-18 b'))).toBeNull()
  })

  test('one Undo puts several quick removals back in their places', async () => {
    for (const name of ['K2-18 b', 'TOI-700 d', '55 Cnc e']) await saveWithNote(name, `on ${name}`)
    await openTab('Saved')
    await press('Remove TOI-700 d')
    await pass(3000)
    await press('Remove K2-18 b')
    await pass(3000)
    expect(screen.getByText('Removed 2 planets')).toBeOnTheScreen()
    await press('Undo')
    expect(savedNames()).toEqual(['55 Cnc e', 'TOI-700 d', 'K2-18 b'])
    expect(screen.getByText('on TOI-700 d')).toBeOnTheScreen()
  })

  test.each(['Undo', 'Save planet'])(
    'after unstarring, %s brings the note back',
    async (action) => {
      await saveWithNote('K2-18 b', 'mine')
      await openPlanet('K2-18 b')
      await press('Remove from saved')
      expect(screen.queryByText('mine')).toBeNull()
      await press(action)
      expect(screen.getByText('mine')).toBeOnTheScreen()
    }
  )

  test('a failed removal keeps the row, and a failed Undo stays on offer', async () => {
    await saveWithNote('K2-18 b', 'mine')
    await openTab('Saved')
    storage.failAfter(0)
    await swipeAway()
    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen()
    expect(savedNames()).toEqual(['K2-18 b'])

    await swipeAway()
    storage.failAfter(0)
    await press('Undo')
    await pass(3000)
    await press('Undo')
    expect(await storedNote('K2-18 b')).toBe('mine')
  })
})

describe('a note', () => {
  beforeEach(() => openPlanet('K2-18 b'))

  test('is kept as typed', async () => {
    const text = '  👩‍🚀 水 مرحبا\n\n<b>bold</b> {{x}} $t(back) &amp; '
    await typeNote(text)
    await press('Save')
    await restartApp()
    await openPlanet('K2-18 b')
    expect(screen.getByText(text, { normalizer: (shown) => shown })).toBeOnTheScreen()
    await press('Note')
    expect(noteField().props.value).toBe(text)
  })

  test('holds 500 characters, an emoji being one, and a longer paste is not cut', async () => {
    await typeNote('👩‍🚀'.repeat(502))
    expect(screen.getByText('Too long by 2 characters')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    fireEvent.changeText(noteField(), '👩‍🚀'.repeat(500))
    await press('Save')
    expect(await storedNote('K2-18 b')).toBe('👩‍🚀'.repeat(500))
  })

  test('is deleted with an Undo, and its planet stays saved', async () => {
    await typeNote('mine')
    await press('Save')
    await press('Note')
    await press('Delete')
    expect(await storedNote('K2-18 b')).toBeNull()
    await press('Undo')
    expect(await storedNote('K2-18 b')).toBe('mine')
  })

  test('asks before unsaved text is dropped, and only then', async () => {
    await typeNote('half a thought')
    await press('Close')
    await press('Keep editing')
    expect(noteField()).toHaveDisplayValue('half a thought')
    await press('Close')
    await press('Discard')
    expect(await storage.getItem(keyOf('K2-18 b'))).toBeNull()

    await press('Note')
    await press('Close')
    expect(screen.getByTestId('habitability-card')).toBeOnTheScreen()
  })

  test('that cannot be written says so, and keeps its text', async () => {
    await typeNote('mine')
    storage.failAfter(0)
    await press('Save')
    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen()
    await press('Save')
    expect(await storedNote('K2-18 b')).toBe('mine')
  })
})

describe('what is stored', () => {
  test.each(['{"format":1,"note":"cut', '{"format":2,"savedAt":"2026-01-01","note":"later"}'])(
    'is never overwritten when it reads %s',
    async (text) => {
      await saveWithNote('TOI-700 d', 'still fine')
      await storage.setItem(keyOf('K2-18 b'), text)
      await restartApp()
      await openTab('Saved')
      expect(screen.getByText(/^1 saved planet couldn’t be read/)).toBeOnTheScreen()
      expect(savedNames()).toEqual(['TOI-700 d'])

      await openTab('Explore')
      await openPlanet('K2-18 b')
      await press('Save planet')
      await press('Note')
      expect(screen.getByText(/left untouched/)).toBeOnTheScreen()
      expect(await storage.getItem(keyOf('K2-18 b'))).toBe(text)
    }
  )

  /** Restarts with the next read of the saved planets replaced. */
  async function restartReading(read) {
    const { multiGet } = storage
    const spy = jest.spyOn(storage, 'multiGet').mockImplementation(async (keys) => {
      if (keys[0].includes(':saved:')) await read()
      return multiGet(keys)
    })
    await restartApp()
    spy.mockRestore()
  }

  test('is not replaced by a save made before it has loaded', async () => {
    await saveWithNote('K2-18 b', 'mine')
    let finishReading
    await restartReading(() => new Promise((resolve) => (finishReading = resolve)))
    await openPlanet('K2-18 b')
    await press('Save planet')
    finishReading()
    await settle()
    expect(await storedNote('K2-18 b')).toBe('mine')
    expect(screen.getByText('mine')).toBeOnTheScreen()
  })

  test('can be read again after a failed read', async () => {
    await saveWithNote('K2-18 b', 'mine')
    await restartReading(() => Promise.reject(new Error('The read failed')))
    await openTab('Saved')
    expect(screen.queryByText(EMPTY)).toBeNull()
    await press('Retry')
    expect(screen.getByText('mine')).toBeOnTheScreen()
  })
})

describe('a planet that leaves the catalogue', () => {
  async function keepsItsNote(name, before, after) {
    const refreshTo = async (rows) => {
      archive.rows = rows
      await openTab('About')
      await press('Refresh catalogue')
    }
    await refreshTo(before)
    await openTab('Explore')
    await saveWithNote(name, 'first line\nsecond line')
    await refreshTo(after)

    await openTab('Saved')
    expect(screen.getByText('No longer in catalogue')).toBeOnTheScreen()
    fireEvent.press(screen.getByText(name))
    await settle()
    expect(screen.getByText('first line\nsecond line')).toBeOnTheScreen()
    await press('Back')
    await press(`Remove ${name}`)
    expect(screen.getByText(EMPTY)).toBeOnTheScreen()
  }

  test('is marked, readable and removable', () =>
    keepsItsNote('TRAPPIST-1 b', SAMPLE_ROWS, SAMPLE_ROWS.slice(1)))

  withSnapshots(test)('as 42 Dra b did in 2025', () =>
    keepsItsNote('42 Dra b', snapshotRows(SNAPSHOTS.older), snapshotRows())
  )
})
