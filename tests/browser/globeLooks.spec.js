import { expect, test as base } from '@playwright/test'

import { frameGlobe } from '../../globe/framing.js'
import { WORLD_TYPES } from '../../globe/look.js'
import { fromHex } from '../../globe/color.js'
import { installEasel, paintIn } from '../../scripts/globe/studio.js'
import { lookOf, subjectOf } from '../support/glLooks.js'
import { mean, meanColor, range, readPicture, square } from './support/globePixels.js'

const VIEW = { width: 240, height: 200 }
const RADIUS = frameGlobe(lookOf('ice'), VIEW.width, VIEW.height).radius
const DAY_SIDE = square(-22, -10, 38)
const NIGHT_SIDE = square(62, 34, 8)

const test = base.extend({
  async paint({ page }, provide) {
    await installEasel(page)
    await provide(async (type, changes, pose) => {
      const url = await paintIn(page, subjectOf(type, changes), { ...VIEW, pose })
      return readPicture(Buffer.from(url.split(',')[1], 'base64'))
    })
  },
})

const alphaAt = (picture, x, y) => picture.color(x, y)[3]
const brightnesses = (picture, points) => points.map(([x, y]) => picture.brightness(x, y))
const hueOf = ([red, green, blue]) =>
  Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue)
const degreesApart = (a, b) => (Math.acos(Math.cos(hueOf(a) - hueOf(b))) * 180) / Math.PI

function border({ width, height }) {
  const [across, down] = [width, height].map((size) => range(-size / 2, size / 2 - 1))
  const rows = [down[0], down.at(-1)].flatMap((y) => across.map((x) => [x, y]))
  const sides = [across[0], across.at(-1)].flatMap((x) => down.map((y) => [x, y]))
  return { rows, sides }
}

const strongestAlpha = (picture, points) => Math.max(...points.map((at) => alphaAt(picture, ...at)))

for (const type of WORLD_TYPES) {
  test(`two ${type} planets differ, and each shows its dot’s colour`, async ({ paint }) => {
    const pictures = []
    for (const name of ['Test b', 'Test c']) {
      const picture = await paint(type, { name })
      const dot = fromHex(subjectOf(type, { name }).visual.baseColor)
      const isLikeDot = ([x, y]) => degreesApart(picture.color(x, y), dot) < 45
      expect(mean(DAY_SIDE.map(isLikeDot))).toBeGreaterThan(type === 'temperate-rocky' ? 0.08 : 0.5)
      pictures.push(brightnesses(picture, DAY_SIDE))
    }
    expect(mean(pictures[0].map((value, i) => Math.abs(value - pictures[1][i])))).toBeGreaterThan(
      10
    )
  })
}

test('ice is blue, even under a red dwarf, and is drawn the same every time', async ({ paint }) => {
  const picture = await paint('ice', { starTeffK: 2600 })
  const [red, green, blue] = meanColor(picture, DAY_SIDE)
  expect(blue).toBeGreaterThan(1.5 * red)
  expect(blue).toBeGreaterThan(1.15 * green)
  expect(picture.data.equals((await paint('ice', { starTeffK: 2600 })).data)).toBe(true)
})

test('lava is red, and glows on the night side where a desert is dark', async ({ paint }) => {
  const lava = await paint('lava')
  const [red, green, blue] = meanColor(lava, DAY_SIDE)
  expect(red).toBeGreaterThan(2 * green)
  expect(red).toBeGreaterThan(3 * blue)

  const reddest = (picture) => Math.max(...NIGHT_SIDE.map(([x, y]) => picture.color(x, y)[0]))
  expect(reddest(lava)).toBeGreaterThan(180)
  expect(reddest(await paint('desert'))).toBeLessThan(40)
})

test('a cool star’s light is redder than a hot star’s', async ({ paint }) => {
  async function rednessUnder(starTeffK) {
    const [red, , blue] = meanColor(await paint('ice-giant', { starTeffK }), DAY_SIDE)
    return red / blue
  }
  expect(await rednessUnder(2800)).toBeGreaterThan(1.2 * (await rednessUnder(10000)))
})

test('the rim follows the glow, and the limb is smooth without it', async ({ paint }) => {
  const rims = []
  let bare
  for (const glow of [1, 0.4, 0]) {
    bare = await paint('ice-giant', { glow })
    rims.push(alphaAt(bare, -RADIUS - 3, 0))
  }
  expect(rims[0]).toBeGreaterThan(rims[1])
  expect(rims[1]).toBeGreaterThan(rims[2])
  expect(rims[2]).toBe(0)

  const isSoftened = (y) =>
    range(-RADIUS - 2, 0).some((x) => alphaAt(bare, x, y) > 0 && alphaAt(bare, x, y) < 255)
  expect(range(-70, 70).every(isSoftened)).toBe(true)
})

test('nothing touches the edge of the view, so no box shows', async ({ paint }) => {
  const { rows, sides } = border(VIEW)
  for (const rings of [false, true]) {
    const picture = await paint('ice-giant', { rings, glow: 1 })
    expect(strongestAlpha(picture, [...rows, ...sides])).toBeLessThanOrEqual(1)
  }
  expect(strongestAlpha(await paint('ice-giant', {}, { zoom: 2 }), rows)).toBeLessThanOrEqual(1)
})

test('the rings and the planet shade each other', async ({ paint }) => {
  const changes = { rings: true, glow: 0 }
  const look = lookOf('ice-giant', changes)
  const { radius } = frameGlobe(look, VIEW.width, VIEW.height)
  const picture = await paint('ice-giant', changes)

  const ringRadius = radius * (look.traits.ringInner + 0.3)
  const [cos, sin] = [Math.cos(look.lean), Math.sin(look.lean)]
  const onRing = (angle) => {
    const [x, y] = [Math.cos(angle), Math.sin(angle)].map((part) => part * ringRadius)
    const depth = y * Math.sin(look.restingPitch)
    return [x * cos, x * sin * Math.cos(look.restingPitch) - depth]
  }
  const [shaded, lit] = brightnesses(picture, [onRing(0.6), onRing(Math.PI - 0.6)])
  expect(alphaAt(picture, ...onRing(0.6))).toBeGreaterThan(100)
  expect(shaded).toBeLessThan(lit / 3)

  const meridian = range(Math.round(-0.6 * radius), 0).map((y) => [-0.3 * radius, y])
  const down = brightnesses(picture, meridian)
  expect(Math.min(...down)).toBeLessThan(0.5 * Math.min(down[0], down.at(-1)))
})

test('the clouds drift over ground that stays', async ({ paint }) => {
  const before = brightnesses(await paint('temperate-rocky'), DAY_SIDE)
  const after = brightnesses(await paint('temperate-rocky', {}, { cloudDrift: 0.1 }), DAY_SIDE)
  const changes = before.map((value, i) => Math.abs(value - after[i]))
  expect(mean(changes.map((change) => change > 25))).toBeGreaterThan(0.08)
  expect(mean(changes.map((change) => change < 4))).toBeGreaterThan(0.2)
})
