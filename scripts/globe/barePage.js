import { fileURLToPath } from 'node:url'

import { chromium } from '@playwright/test'
import { build } from 'esbuild'

import { launchOptions } from '../chromium.js'

/** Puts the app's scene, without the app, into a page, as the functions of bareCanvas.js. */
export async function installBareCanvas(page) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('bareCanvas.js', import.meta.url))],
    bundle: true,
    write: false,
    globalName: 'bareCanvas',
    define: { global: 'globalThis' },
  })
  await page.addScriptTag({ content: outputFiles[0].text })
}

/** A planet's pictures from such a page, as PNGs: one for each change to its resting pose. */
export async function paintIn(page, subject, view, poses = [{}]) {
  const urls = await page.evaluate(
    (args) => globalThis.bareCanvas.paint(...args),
    [subject, view, poses]
  )
  return urls.map((url) => Buffer.from(url.split(',')[1], 'base64'))
}

/** Runs some work on such a page. */
export async function withBarePage(work) {
  const browser = await chromium.launch(launchOptions())
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2 })
    await installBareCanvas(page)
    return await work(page)
  } finally {
    await browser.close()
  }
}
