import { parseArgs } from 'node:util'

import { createArchive, FAILURES } from './archive.js'
import { loadRows } from './rows.js'

/** The archive and port that a command line asks for: [FILE] [--port N] [--fail KIND]. */
export function archiveFromArguments(defaultPort) {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { port: { type: 'string' }, fail: { type: 'string' } },
  })
  if (values.fail && !FAILURES.includes(values.fail)) {
    throw new Error(`--fail takes one of: ${FAILURES.join(', ')}`)
  }
  return {
    archive: createArchive({ rows: loadRows(positionals[0]), failure: values.fail }),
    port: Number(values.port ?? defaultPort),
  }
}
