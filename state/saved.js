import AsyncStorage from '@react-native-async-storage/async-storage'
import { useMemo } from 'react'
import { create } from 'zustand'

import { i18n } from '../localization/i18n.js'
import { deleteSaved, newestFirst, readSaved, recordWith, writeSaved } from '../saved/records.js'
import { afterRemovals } from '../saved/removals.js'
import { createQueue } from '../utils/queue.js'
import { draftOf, loadDrafts, setDraft } from './drafts.js'

/**
 * `records` is what storage holds, newest first, and changes only after storage has.
 * `pendingRemovals`, oldest first, hide part of it. Status: loading, ready, failed.
 */
export const useSaved = create(() => ({ status: 'loading', records: [], pendingRemovals: [] }))

const named = (name) => (item) => item.planetName === name

/** The saved planets as the user sees them. */
export function useSavedPlanets() {
  const { records, pendingRemovals } = useSaved()
  return useMemo(
    () => records.flatMap((record) => afterRemovals(record, pendingRemovals) ?? []),
    [records, pendingRemovals]
  )
}

export const useSavedPlanet = (name) => useSavedPlanets().find(named(name))

export function savedPlanet(name) {
  const { records, pendingRemovals } = useSaved.getState()
  return afterRemovals(records.find(named(name)), pendingRemovals)
}

export const pendingRemovalsOf = (name) => useSaved.getState().pendingRemovals.filter(named(name))

const inTurn = createQueue()

async function loadOnce() {
  if (useSaved.getState().status === 'ready') return
  try {
    const [records] = await Promise.all([readSaved(AsyncStorage), loadDrafts()])
    useSaved.setState({ status: 'ready', records: newestFirst(records) })
  } catch {
    useSaved.setState({ status: 'failed' })
  }
}

export const loadSaved = () => inTurn(loadOnce)

async function applyChange(name, change, removalIds) {
  const isIncluded = ({ id }) => removalIds.includes(id)
  const stored = useSaved.getState().records.find(named(name))
  const next = change(afterRemovals(stored, pendingRemovalsOf(name).filter(isIncluded)))
  if (next === stored) return
  await (next ? writeSaved(AsyncStorage, next) : deleteSaved(AsyncStorage, name))
  useSaved.setState(({ records, pendingRemovals }) => ({
    records: newestFirst([next ?? [], records.filter((record) => record !== stored)].flat()),
    pendingRemovals: pendingRemovals.filter((removal) => !isIncluded(removal)),
  }))
}

/**
 * Stores `change(record)`, where the record is what the user sees now: so the planet's pending
 * removals are stored with it. Undefined is no record. Gives null, or the words for why it failed.
 */
export function changeRecord(name, change) {
  const removalIds = pendingRemovalsOf(name).map(({ id }) => id)
  return inTurn(async () => {
    await loadOnce()
    // A write over a record that was never read could lose its note.
    if (useSaved.getState().status === 'failed') return i18n.t('saved.loadFailed')
    return applyChange(name, change, removalIds).then(
      () => null,
      () => i18n.t('saved.writeFailed')
    )
  })
}

/** Saves the note, and with it the planet. Gives null, or the words for why it failed. */
export async function saveNote(name, text) {
  const failure = await changeRecord(name, (record) => recordWith(name, text, record))
  if (failure === null && draftOf(name) === text) setDraft(name, null)
  return failure
}
