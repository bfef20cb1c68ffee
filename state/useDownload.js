import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'

import { describeFailure } from '../catalogue/CatalogueError.js'
import { i18n } from '../localization/i18n.js'
import { calendarDate, planetCount } from '../localization/phrases.js'
import { downloadCatalogue, useCatalogue } from './catalogue.js'
import { showToast } from './toast.js'

async function refreshCatalogue(oldMeta) {
  const { t } = i18n
  try {
    const meta = await downloadCatalogue()
    showToast({ text: t('refresh.done', { planets: planetCount(meta.planetCount, t) }) })
    return meta
  } catch (error) {
    const text = t('refresh.failed', { date: calendarDate(oldMeta.fetchedAt, t) })
    showToast({ text, detail: describeFailure(error, t), isError: true })
    throw error
  }
}

const DOWNLOAD = {
  queryKey: ['catalogue'],
  queryFn() {
    const { meta } = useCatalogue.getState()
    return meta ? refreshCatalogue(meta) : downloadCatalogue()
  },
  // It runs only when asked: never on mount, focus or reconnect, and never again by itself.
  enabled: false,
  retry: false,
  networkMode: 'always',
  gcTime: Infinity,
}

function statusOf({ isFetching, isError }, hasCatalogue) {
  if (isFetching) return hasCatalogue ? 'refreshing' : 'loading'
  if (isError) return 'error'
  return hasCatalogue ? 'ready' : 'empty'
}

/** The catalogue's status and last error. `start` downloads, or joins the download under way. */
export function useDownload() {
  const { refetch, isFetching, isError, error } = useQuery(DOWNLOAD)
  const hasCatalogue = useCatalogue((state) => state.meta !== null)
  const start = useCallback(() => refetch({ cancelRefetch: false }), [refetch])
  return { status: statusOf({ isFetching, isError }, hasCatalogue), lastError: error, start }
}
