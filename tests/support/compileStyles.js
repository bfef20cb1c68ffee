import { execFileSync } from 'node:child_process'

import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn/index.js'

/** Compiles the Tailwind classes as Metro does for phones, once for all tests. */
export default function compileStyles() {
  const css = execFileSync(
    process.execPath,
    ['node_modules/tailwindcss/lib/cli.js', '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' }
  )
  process.env.PHONE_STYLES = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }))
}
