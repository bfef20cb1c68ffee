import AsyncStorage from '@react-native-async-storage/async-storage'

import { deleteDraft, readDrafts, writeDraft } from '../saved/drafts.js'
import { createQueue } from '../utils/queue.js'

let drafts = new Map()
const unwritten = new Set()
const inTurn = createQueue()

export async function loadDrafts() {
  drafts = await readDrafts(AsyncStorage)
}

export const draftOf = (name) => drafts.get(name) ?? null

function storeDraft(name) {
  unwritten.delete(name)
  const text = draftOf(name)
  return text === null ? deleteDraft(AsyncStorage, name) : writeDraft(AsyncStorage, name, text)
}

/** Null drops the draft. If it cannot be stored it lasts for the session, and Save will say why. */
export function setDraft(name, text) {
  if (text === draftOf(name)) return
  drafts.set(name, text)
  // However slow storage is, typing leaves only one write waiting.
  if (unwritten.has(name)) return
  unwritten.add(name)
  inTurn(() => storeDraft(name)).catch(() => {})
}
