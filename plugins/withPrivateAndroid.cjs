const { mkdir, writeFile } = require('node:fs/promises')
const { join } = require('node:path')

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('')

// From Android 12, allowBackup no longer stops a copy to another phone. These rules do.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`

async function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  await mkdir(folder, { recursive: true })
  await writeFile(join(folder, 'no_copies.xml'), RULES)
  return mod
}

function applyRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
  application.$['android:dataExtractionRules'] = '@xml/no_copies'
  return mod
}

/** No copy of the app's data leaves the phone. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), applyRules)
