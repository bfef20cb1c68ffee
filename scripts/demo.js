import { execFileSync } from 'node:child_process'

import { runCommand } from './command.js'
import { archiveFromArguments } from './standIn/options.js'
import { serve } from './standIn/server.js'

const WEB_BUILD = 'build/demo'

await runCommand(async () => {
  const { archive, port } = archiveFromArguments(8080)
  execFileSync(
    process.execPath,
    ['scripts/expo.js', 'export', '--platform', 'web', '--output-dir', WEB_BUILD],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } }
  )
  const { origin } = await serve(archive, { port, webBuild: WEB_BUILD })
  console.log(`\nOpen ${origin} in a browser. Ctrl+C stops the demo.`)
})
