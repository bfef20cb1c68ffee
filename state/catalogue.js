import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

import { ARCHIVE_ADDRESS } from '../catalogue/archive/address'
import { fetchCatalogue } from '../catalogue/archive/request.js'
import { installCatalogue } from '../catalogue/install.js'
import { openCatalogue } from '../catalogue/open.js'
import { createQueue } from '../utils/queue.js'

const DOWNLOAD_SHARE = 0.7

const NO_CATALOGUE = { meta: null, list: null, table: null }

/** At launch `table` comes a moment after `list`. `damage` is why the stored one did not open. */
export const useCatalogue = create(() => ({
  ...NO_CATALOGUE,
  isOpening: true,
  damage: null,
  progress: 0,
}))

// A refresh must not delete the pages that are still being read.
const inTurn = createQueue()

const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))

export async function openStoredCatalogue() {
  const show = (catalogue) => useCatalogue.setState({ ...catalogue, isOpening: false })
  const showList = (catalogue) => {
    show(catalogue)
    return afterPaint()
  }
  try {
    show(await inTurn(() => openCatalogue(AsyncStorage, showList)))
  } catch (damage) {
    useCatalogue.setState({ ...NO_CATALOGUE, isOpening: false, damage })
  }
}

export async function downloadCatalogue() {
  const report = (from, span) => (share) =>
    useCatalogue.setState(({ progress }) => ({ progress: Math.max(progress, from + span * share) }))

  useCatalogue.setState({ progress: 0 })
  const rows = await fetchCatalogue(ARCHIVE_ADDRESS, report(0, DOWNLOAD_SHARE))
  const catalogue = await inTurn(() =>
    installCatalogue(AsyncStorage, rows, { onProgress: report(DOWNLOAD_SHARE, 1 - DOWNLOAD_SHARE) })
  )
  useCatalogue.setState({ ...catalogue, damage: null })
  return catalogue.meta
}
