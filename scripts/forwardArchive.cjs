const { Readable } = require('node:stream')
const { pipeline } = require('node:stream/promises')

/** Wraps the development server, so that it passes a browser's archive request on, and no header. */
module.exports = (address, middleware) => async (request, response, next) => {
  const { pathname, search } = new URL(request.url, 'http://localhost')
  if (pathname !== '/TAP/sync') return middleware(request, response, next)

  const controller = new AbortController()
  response.on('close', () => controller.abort())
  try {
    const reply = await fetch(address + search, { signal: controller.signal })
    response.writeHead(reply.status, { 'Content-Type': 'text/plain; charset=utf-8' })
    await pipeline(Readable.fromWeb(reply.body), response)
  } catch {
    // The app then sees what a phone would: an archive that cannot be reached.
    response.destroy()
  }
}
