import { runCommand } from './command.js'
import { archiveFromArguments } from './standIn/options.js'
import { serve } from './standIn/server.js'

await runCommand(async () => {
  const { archive, port } = archiveFromArguments(8090)
  const { origin } = await serve(archive, { port })
  console.log(`Stand-in archive, ${archive.rows.length} rows: ${origin}/TAP/sync`)
})
