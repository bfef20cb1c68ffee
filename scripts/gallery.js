// Draws a sheet of planets, four of each type: npm run gallery [-- FILE]
import groupBy from 'lodash/groupBy.js'
import sortBy from 'lodash/sortBy.js'
import escape from 'lodash/escape.js'

import { WORLD_TYPES } from '../globe/look.js'
import { isLittleKnown } from '../globe/visual.js'
import { i18n } from '../localization/i18n.js'
import { colors } from '../utils/theme.js'
import { runCommand } from './command.js'
import { inStudio, paintIn, readSubjects } from './globe/studio.js'

const PER_TYPE = 4
const CELL_POINTS = 220
const SHEET = 'build/gallery.png'
const COMPACT_SHEET = 'build/gallery.jpg'

/** Evenly spaced from cold to hot, every other one ringed where there is a choice. */
function pickRange(subjects) {
  if (subjects.length <= PER_TYPE) return subjects
  const byWarmth = sortBy(subjects, ({ climate }) => climate.temperature ?? 0)
  return Array.from({ length: PER_TYPE }, (_, i) => {
    const from = Math.floor(((i + 0.5) * byWarmth.length) / PER_TYPE)
    const to = Math.floor(((i + 1) * byWarmth.length) / PER_TYPE)
    const hasRings = i % 2 === 1
    return (
      byWarmth.slice(from, to).find(({ visual }) => visual.rings === hasRings) ?? byWarmth[from]
    )
  })
}

async function drawColumn(page, type, subjects) {
  const figures = []
  for (const subject of pickRange(subjects)) {
    const picture = await paintIn(page, subject, {
      width: 2 * CELL_POINTS,
      height: 2 * CELL_POINTS,
    })
    const { planetName, baseColor } = subject.visual
    figures.push(`<img src="${picture}" width="${CELL_POINTS}">
      <p><span style="color: ${baseColor}">●</span> ${escape(planetName)}</p>`)
  }
  return `<section><h2>${i18n.t(`globe:types.${type}`)}</h2>${figures.join('')}</section>`
}

const sheetHtml = (columns) => `
  <style>
    body { margin: 0; background: ${colors.space}; font: 14px sans-serif; text-align: center }
    main { display: inline-flex; padding: 8px 16px }
    h2 { color: ${colors.white}; font-size: 16px; font-weight: 500 }
    img { display: block }
    p { margin: 0 0 14px; color: ${colors.caption} }
  </style>
  <main>${columns.join('')}</main>`

await runCommand(async () => {
  const known = readSubjects(process.argv[2]).filter(({ visual }) => !isLittleKnown(visual))
  const byType = groupBy(known, 'visual.type')
  await inStudio(async (page) => {
    const columns = []
    for (const type of WORLD_TYPES.filter((name) => name in byType)) {
      columns.push(await drawColumn(page, type, byType[type]))
    }
    await page.setContent(sheetHtml(columns))
    const sheet = page.locator('main')
    await sheet.screenshot({ path: SHEET })
    await sheet.screenshot({ path: COMPACT_SHEET, scale: 'css', quality: 70 })
  })
  console.log(`Wrote ${SHEET} and ${COMPACT_SHEET}`)
})
