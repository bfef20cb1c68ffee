import { fileURLToPath } from 'node:url'

import { chromium } from '@playwright/test'
import { build } from 'esbuild'

import { planetFromRow } from '../../planet/record.js'
import { climateOf } from '../../globe/look.js'
import { describeVisual } from '../../globe/visual.js'
import { computeFactors } from '../../habitability/factors.js'
import { resolveInputs } from '../../planet/inputs.js'
import { launchOptions } from '../chromium.js'
import { loadRows } from '../standIn/rows.js'
import { SAMPLE_ROWS } from '../standIn/samplePlanets.js'

/** What the scene needs of an archive row, worked out as the app does. */
function subjectFromRow(row) {
  const planet = planetFromRow(row)
  const inputs = resolveInputs(planet)
  const { atmosphereScore } = computeFactors(inputs)
  const visual = describeVisual(planet.name, inputs, atmosphereScore)
  return { visual, climate: climateOf(inputs) }
}

/** The planets of an archive reply, or of the project's sample when there is no file. */
export const readSubjects = (file) => (file ? loadRows(file) : SAMPLE_ROWS).map(subjectFromRow)

/** Puts the app's scene, without the app, into a page, as the functions of easel.js. */
export async function installEasel(page) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('easel.js', import.meta.url))],
    bundle: true,
    write: false,
    globalName: 'easel',
    define: { global: 'globalThis' },
  })
  await page.addScriptTag({ content: outputFiles[0].text })
}

/** A planet's picture from a page that has the easel, as a PNG data URL. */
export const paintIn = (page, subject, view) =>
  page.evaluate((args) => globalThis.easel.paint(...args), [subject, view])

/** Runs some work on a page that has the easel. */
export async function inStudio(work) {
  const browser = await chromium.launch(launchOptions())
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2 })
    await installEasel(page)
    return await work(page)
  } finally {
    await browser.close()
  }
}
