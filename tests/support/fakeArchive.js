import { answerQuery } from '../../scripts/standIn/archive.js'
import { WRONG_REPLIES } from '../../scripts/standIn/failures.js'
import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'

/** The archive as Jest sees it. Tests set `rows`, `isOffline` or `failure`, or `hold` the reply. */
export const archive = {
  reset() {
    Object.assign(archive, {
      rows: SAMPLE_ROWS,
      isOffline: false,
      failure: null,
      held: null,
      requests: [],
    })
  },
  /** Delays replies until the returned function is called. */
  hold() {
    let release
    archive.held = new Promise((resolve) => (release = resolve))
    return release
  },
  /** Gives the fixed rows, or throws or delays on demand. */
  async fetchCatalogue() {
    await archive.held
    if (archive.isOffline) throw new Error('Network request failed')
    return archive.rows
  },
}
archive.reset()

/** Takes the place of React Native's XMLHttpRequest, so that axios and all above it really run. */
export class FakeRequest {
  headers = {}
  listeners = new Set()
  onloadend = null
  status = 0
  responseText = ''
  // As in React Native, cookies go unless they are turned off.
  withCredentials = true

  open(method, url) {
    Object.assign(this, { method, url: new URL(url) })
  }
  setRequestHeader(name, value) {
    this.headers[name] = value
  }
  getAllResponseHeaders = () => ''
  addEventListener = (_, listener) => this.listeners.add(listener)
  removeEventListener = (_, listener) => this.listeners.delete(listener)
  abort() {
    this.isAborted = true
  }
  /** Takes in more of the reply. As on Android, the event counts none of it. */
  receive(text) {
    this.responseText += text
    const event = { target: this, loaded: 0, total: -1, lengthComputable: false }
    this.listeners.forEach((listener) => listener(event))
  }

  async send(body) {
    this.body = body
    archive.requests.push(this)
    const rows = await archive.fetchCatalogue().catch(() => null)
    if (this.isAborted) return
    if (rows === null) return this.onerror()

    const right = answerQuery(this.url.searchParams, rows)
    const reply = WRONG_REPLIES[archive.failure]?.(right.body) ?? right
    Object.assign(this, { status: reply.status, responseText: '' })
    this.receive(reply.body)
    this.onloadend()
  }
}
