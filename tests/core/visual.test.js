import * as fc from 'fast-check'

import { fromHex, starlight } from '../../globe/color.js'
import { WORLD_TYPES } from '../../globe/look.js'
import { describeVisual, isLittleKnown } from '../../globe/visual.js'
import { wordCaption, wordDescription } from '../../globe/wording.js'
import { i18n } from '../../localization/i18n.js'
import { lookOf, TYPICAL, visualOf } from '../support/glLooks.js'
import { holds } from '../support/property.js'

const NAMES = Array.from({ length: 4000 }, (_, i) => `Kepler-${i} b`)
const orMissing = (min, max) => fc.option(fc.double({ min, max, noNaN: true }))
const anyPlanet = [fc.string(), orMissing(0.01, 80), orMissing(1, 9000), orMissing(0, 1)]
const colorsOf = (radius, kelvin) =>
  new Set(NAMES.slice(0, 200).map((name) => visualOf(name, radius, kelvin).baseColor))

describe('the Visual record', () => {
  test.each([
    [6.01, 300, 'gas-giant'],
    [11, null, 'gas-giant'],
    [6, 3000, 'ice-giant'],
    [2.5, null, 'ice-giant'],
    [2.49, 1001, 'lava'],
    [1, 1000, 'desert'],
    [1, 321, 'desert'],
    [1, 320, 'temperate-rocky'],
    [1.6, 200, 'temperate-rocky'],
    [1.61, 200, 'ocean'],
    [2, 199, 'ice'],
  ])('radius %s at %s K is %s', (radius, kelvin, type) => {
    const visual = visualOf('Test b', radius, kelvin)
    expect([visual.type, isLittleKnown(visual)]).toEqual([type, false])
  })

  test('takes the temperature from the insolation when the archive has none', () => {
    const typeUnder = (insolation) =>
      describeVisual('Test b', { radius: 1, eqTempK: null, insolation }, 1).type
    expect([0.1, 1, 10, 500].map(typeUnder)).toEqual(['ice', 'temperate-rocky', 'desert', 'lava'])
  })

  test.each([
    [null, 1500],
    [1, null],
    [null, null],
  ])('radius %s at %s K is a muted grey desert', (radius, kelvin) => {
    const visual = visualOf('Test b', radius, kelvin)
    const color = fromHex(visual.baseColor)
    expect([visual.type, isLittleKnown(visual)]).toEqual(['desert', true])
    expect(Math.max(...color) - Math.min(...color)).toBeLessThan(0.05)
  })

  test('has exactly the same seven fields, within their rules, for any planet', () =>
    holds(
      fc.property(...anyPlanet, (name, radius, kelvin, score) => {
        const visual = visualOf(name, radius, kelvin, score)
        expect(visual).toEqual({
          planetName: name,
          type: expect.stringMatching(`^(${WORLD_TYPES.join('|')})$`),
          baseColor: expect.stringMatching(/^#[0-9a-f]{6}$/),
          bands: radius > 6,
          rings: radius >= 2.5 && visualOf(name, 11, 100).rings,
          glow: score ?? 0,
          seed: visualOf(name, 1, 100).seed,
        })
        expect(visual.seed).toBe(visual.seed & 0xffff)
      })
    ))

  test('gives a quarter of giants rings, and nearly every name its own seed', () => {
    const visuals = NAMES.map((name) => visualOf(name, 11, 500))
    expect(visuals.filter(({ rings }) => rings).length / NAMES.length).toBeCloseTo(0.25, 1)
    expect(new Set(visuals.map(({ seed }) => seed)).size).toBeGreaterThan(0.95 * NAMES.length)
  })

  test('makes every ice dot blue and every lava dot red', () => {
    for (const [red, , blue] of [...colorsOf(...TYPICAL.ice)].map(fromHex)) {
      expect(blue).toBeGreaterThan(3 * red)
    }
    for (const [red, green] of [...colorsOf(...TYPICAL.lava)].map(fromHex)) {
      expect(red).toBeGreaterThan(3 * green)
    }
  })

  test('gives gas giants of five temperatures five separate sets of colours', () => {
    const sets = [100, 250, 600, 1100, 2000].map((kelvin) => [...colorsOf(11, kelvin)])
    for (const colors of sets) expect(colors.length).toBeGreaterThan(1)
    expect(new Set(sets.flat()).size).toBe(sets.flat().length)
  })
})

describe('the look', () => {
  const anyLook = [fc.constantFrom(...WORLD_TYPES), fc.string(), fc.boolean()]

  test('is always the same for a planet, and holds only finite numbers', () =>
    holds(
      fc.property(...anyLook, orMissing(1, 60000), (type, name, rings, starTeffK) => {
        const look = lookOf(type, { name, rings, starTeffK })
        expect(look).toEqual(lookOf(type, { name, rings, starTeffK }))
        expect(Object.values(look.traits).flat().every(Number.isFinite)).toBe(true)
      })
    ))

  test('has starlight that gets bluer as the star gets hotter', () => {
    const blueness = [2600, 3500, 5800, 7000, 10000].map(starlight).map(([r, , b]) => b / r)
    expect(blueness).toEqual([...new Set(blueness)].sort((a, b) => a - b))
    expect(starlight(null)).toEqual(starlight(5800))
  })
})

describe('the words', () => {
  test('give the type, the size against Earth, and that it is an illustration', () => {
    expect(wordCaption(visualOf('Test b', 11.21, 500), 11.21, i18n.t)).toEqual({
      type: 'Gas giant',
      detail: 'About 11× Earth’s width · Illustration',
    })
  })

  test('say when too little is known, and give no size that is unknown', () => {
    expect(wordCaption(visualOf('Test b', null, null), null, i18n.t)).toEqual({
      type: 'Too little is known to picture it',
      detail: 'Illustration',
    })
  })

  test.each(WORLD_TYPES)('describe a planet of type %s, and its rings', (type) => {
    const visual = visualOf('Test b', ...TYPICAL[type])
    const describe = (rings) => wordDescription({ ...visual, rings }, i18n.t)
    expect(describe(false)).toMatch(/^Illustration of Test b as an? [a-z, ]+\.$/)
    expect(describe(true)).toBe(describe(false).replace(/\.$/, ', circled by rings.'))
  })
})
