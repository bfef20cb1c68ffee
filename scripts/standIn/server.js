import { once } from 'node:events'
import { createServer } from 'node:http'

import serveFiles from 'serve-handler'

// These files have a hash in their names. Without the header, a browser would keep them for longer
// the older the build is, and an old build would launch faster than a new one.
const CACHING = [
  { source: '{_expo,assets}/**', headers: [{ key: 'Cache-Control', value: 'max-age=31536000' }] },
]

/** Serves a stand-in archive on loopback, with a web build beside it if `webBuild` names one. */
export async function serve(archive, { port = 0, webBuild } = {}) {
  const server = createServer((request, response) => {
    if (request.url.split('?')[0] === '/TAP/sync') archive.handle(request, response)
    else if (webBuild) serveFiles(request, response, { public: webBuild, headers: CACHING })
    else response.writeHead(404).end()
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections()
      server.close()
    },
  }
}
