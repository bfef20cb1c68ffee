import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

import { noteFrom } from '../saved/note.js'
import { deleteSaved, readSaved, writeSaved } from '../saved/records.js'
import { i18n } from '../localization/i18n.js'
import { createQueue } from '../utils/queue.js'
import { showToast } from './toast.js'
import { lossOf, offerUndo, restartUndoClock, useUndo, withdrawUndo } from './undo.js'

/** `records` is newest first, and changes only after storage has. Status: loading, ready, failed. */
export const useSaved = create(() => ({ status: 'loading', records: [], unreadable: [] }))

const find = ({ records }, name) => records.find((record) => record.planetName === name)

export const useSavedPlanet = (name) => useSaved((state) => find(state, name))

/** Why a planet's record must not be written now, as a key of the wording; or null. */
export function obstacleTo({ status, unreadable }, name) {
  if (status === 'failed') return 'saved.loadFailed'
  return unreadable.includes(name) ? 'saved.unreadable' : null
}

const inTurn = createQueue()

const newestFirst = (records) =>
  records.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt))

async function loadOnce() {
  if (useSaved.getState().status === 'ready') return
  try {
    const { records, unreadable } = await readSaved(AsyncStorage)
    useSaved.setState({ status: 'ready', records: newestFirst(records), unreadable })
  } catch {
    useSaved.setState({ status: 'failed' })
  }
}

export const loadSaved = () => inTurn(loadOnce)

/** Runs a change on a planet's present record. Gives null, or the words for why it failed. */
function change(name, apply) {
  return inTurn(async () => {
    await loadOnce()
    const obstacle = obstacleTo(useSaved.getState(), name)
    if (obstacle) return i18n.t(obstacle)
    try {
      await apply(find(useSaved.getState(), name))
      return null
    } catch {
      return i18n.t('saved.writeFailed')
    }
  })
}

async function changeOrTell(name, apply) {
  const failure = await change(name, apply)
  if (failure) showToast({ text: failure, isError: true })
}

const recordsWithout = (name) =>
  useSaved.getState().records.filter((record) => record.planetName !== name)

async function put(record) {
  await writeSaved(AsyncStorage, record)
  useSaved.setState({ records: newestFirst([record, ...recordsWithout(record.planetName)]) })
  withdrawUndo(record.planetName)
}

const newRecord = (planetName) => ({ planetName, savedAt: new Date().toISOString(), note: null })

/** Starring a planet that was just removed brings its note back too. */
export const savePlanet = (name) =>
  changeOrTell(name, (record) => record ?? put(lossOf(name)?.record ?? newRecord(name)))

export const removePlanet = (name) =>
  changeOrTell(name, async (record) => {
    if (!record) return
    await deleteSaved(AsyncStorage, name)
    useSaved.setState({ records: recordsWithout(name) })
    offerUndo(record, 'planet')
  })

/** Saves the note, and with it the planet. A blank text deletes the note. */
export const saveNote = (name, text) =>
  change(name, async (record) => {
    const note = noteFrom(text)
    await put({ ...(record ?? newRecord(name)), note })
    if (note === null && record?.note) offerUndo(record, 'note')
  })

export function undoLosses() {
  // Whatever fails to come back stays on offer.
  restartUndoClock()
  const restore = ({ record }) => changeOrTell(record.planetName, () => put(record))
  return Promise.all(useUndo.getState().losses.map(restore))
}
