// The only module that touches the network.
import axios from 'axios'

import { CatalogueError } from '../CatalogueError.js'
import { QUERY } from './query.js'
import { MOST_BYTES, parseReply } from './reply.js'

const TIME_LIMIT_MS = 60_000

// The archive sends no Content-Length, so progress runs against a reply's usual size.
const USUAL_BYTES = 7e6

/** Downloads the archive's rows. `onProgress` hears a share from 0 to 1. */
export async function fetchCatalogue(address, onProgress) {
  const controller = new AbortController()
  let stoppedFor = null
  const stop = (reason) => {
    stoppedFor = reason
    controller.abort()
  }
  // On iOS, axios's own timeout may restart with every byte that arrives.
  const deadline = setTimeout(() => stop('timeout'), TIME_LIMIT_MS)

  const reply = await axios
    .get(address, {
      params: { query: QUERY, format: 'json' },
      adapter: 'xhr',
      responseType: 'text',
      timeout: TIME_LIMIT_MS,
      transitional: { clarifyTimeoutError: true },
      signal: controller.signal,
      // React Native sends and keeps cookies unless told not to.
      withCredentials: false,
      withXSRFToken: false,
      onDownloadProgress: ({ event, total }) => {
        // Android's count of bytes stays at 0 to the end, so this goes by the text itself.
        const loaded = event.target.responseText.length
        if (Math.max(loaded, total ?? 0) > MOST_BYTES) stop('tooLarge')
        else onProgress(Math.min(1, loaded / (total || USUAL_BYTES)))
      },
    })
    .catch((cause) => {
      const status = cause.response?.status
      throw new CatalogueError(stoppedFor ?? reasonFor(cause), { status, cause })
    })
    .finally(() => clearTimeout(deadline))

  if (reply.status !== 200) throw new CatalogueError('refused', { status: reply.status })
  return parseReply(reply.data)
}

function reasonFor(error) {
  if (error.response) return 'refused'
  return error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable'
}
