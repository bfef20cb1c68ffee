import { act, fireEvent, screen } from '@testing-library/react-native'

import { noteField, openPlanet, press, settle, storage, typeNote } from './renderApp.js'

export const EMPTY = 'No saved planets yet — tap the star on any planet.'
export const WRITE_FAILED = 'Couldn’t save the change. This device may be full.'

export const keyOf = (name) => `exoplanets:saved:${name}`

/** Null for a planet with no note, and undefined for one that is not saved. */
export const storedNote = async (name) => JSON.parse(await storage.getItem(keyOf(name)))?.note

/** Stores `{ name: note }` as an earlier launch would have, the last being the newest. */
export async function storeNotes(notes) {
  for (const [minute, [name, note]] of Object.entries(notes).entries()) {
    const savedAt = new Date(2026, 0, 1, 12, minute)
    await storage.setItem(keyOf(name), JSON.stringify({ format: 1, savedAt, note }))
  }
}

// The list reuses its rows, so their order on screen is that of their offsets.
export function savedNames() {
  const offsetOf = (view) => view.props.style?.top ?? offsetOf(view.parent)
  return screen
    .queryAllByRole('button', { name: /^Remove / })
    .sort((a, b) => offsetOf(a) - offsetOf(b))
    .map((button) => button.props.accessibilityLabel.replace('Remove ', ''))
}

export async function saveWithNote(name, note) {
  await openPlanet(name)
  await typeNote(note)
  await press('Save')
  await press('Back')
}

export async function openSaved(name) {
  fireEvent.press(screen.getByText(name))
  await settle()
}

export async function editNote(text) {
  fireEvent.changeText(noteField(), text)
  await settle()
}

/** Ends a swipe on the only row. The gesture itself is tested in the browser. */
export async function swipeAway() {
  const row = screen.UNSAFE_root.find(({ props }) => props.onSwipeableWillOpen)
  await act(async () => row.props.onSwipeableWillOpen('left'))
  await settle()
}

/** Holds back every write until the function that it returns is called. */
export function holdWrites() {
  let release
  const released = new Promise((resolve) => (release = resolve))
  const spies = ['setItem', 'removeItem'].map((method) => {
    const write = storage[method]
    return jest
      .spyOn(storage, method)
      .mockImplementation((...args) => released.then(() => write(...args)))
  })
  return () => {
    spies.forEach((spy) => spy.mockRestore())
    release()
    return settle()
  }
}
