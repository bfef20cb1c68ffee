// Draws the icon, the splash mark and the starfield into assets/.
import { chromium } from '@playwright/test'

import { seededRandom } from '../utils/random.js'
import { colors } from '../utils/theme.js'
import { launchOptions } from './chromium.js'

const SKY = { width: 900, height: 1800 }
const STAR_TINTS = ['#ffffff', '#ffffff', '#cfe0ff', '#ffe7c7']

function stars({ seed, count, radius, opacity }) {
  const random = seededRandom(seed)
  const star = () => {
    const brightness = random() ** 2
    const tint = STAR_TINTS[Math.floor(random() * STAR_TINTS.length)]
    return `<circle cx="${random() * SKY.width}" cy="${random() * SKY.height}" fill="${tint}"
      r="${radius * (0.6 + 0.4 * brightness)}" opacity="${opacity * (0.35 + 0.65 * brightness)}"/>`
  }
  const circles = Array.from({ length: count }, star).join('')
  return `<svg viewBox="0 0 ${SKY.width} ${SKY.height}">${circles}</svg>`
}

/** A lit planet inside its orbit. `reach` is the distance from its centre to the picture's edge. */
const mark = (reach, ground = 'none') => `
  <svg viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">
    <defs>
      <radialGradient id="body" cx="0.28" cy="0.24" r="0.88">
        <stop offset="0" stop-color="#d1fae5"/><stop offset="0.28" stop-color="${colors.good}"/>
        <stop offset="0.62" stop-color="#155e9c"/><stop offset="1" stop-color="#0b0a24"/>
      </radialGradient>
      <radialGradient id="sky" cx="0.3" cy="0.1" r="1">
        <stop offset="0" stop-color="${colors.dusk}"/><stop offset="1" stop-color="${colors.space}"/>
      </radialGradient>
    </defs>
    <rect x="${-reach}" y="${-reach}" width="100%" height="100%" fill="${ground}"/>
    <g transform="rotate(-24)" fill="none" stroke="${colors.white}" stroke-width="3.2">
      <path d="M-80 0A80 24 0 0 1 80 0" opacity="0.55"/>
    </g>
    <circle r="46" fill="url(#body)"/>
    <g transform="rotate(-24)" fill="none" stroke="${colors.white}" stroke-width="3.2">
      <path d="M-80 0A80 24 0 0 0 80 0" stroke-linecap="round"/>
    </g>
    <path transform="translate(-52 -52)" fill="${colors.white}"
      d="M0-11Q1.5-1.5 11 0Q1.5 1.5 0 11Q-1.5 1.5-11 0Q-1.5-1.5 0-11"/>
  </svg>`

const square = (side) => ({ width: side, height: side })

const PICTURES = {
  icon: [square(1024), mark(96, 'url(#sky)')],
  'adaptive-icon': [square(1024), mark(145)],
  mark: [square(540), mark(90)],
  'stars-far': [SKY, stars({ seed: 51, count: 520, radius: 1.5, opacity: 0.55 })],
  'stars-near': [SKY, stars({ seed: 1995, count: 70, radius: 2.3, opacity: 0.8 })],
}

const browser = await chromium.launch(launchOptions())
for (const [name, [viewport, svg]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport })
  await page.setContent(`<body style="margin:0;display:grid">${svg}</body>`)
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' })
}
await browser.close()
