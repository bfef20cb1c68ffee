import { AxeBuilder } from '@axe-core/playwright'

import { expect, test } from './support/fixtures.js'
import { centreOf } from './support/touch.js'

const CARD = '[data-testid="habitability-card"]'

/** How much of a factor's track its fill covers, in points. */
const filledShare = (page, name) =>
  page.getByRole('progressbar', { name: `${name} factor` }).evaluate((track) => {
    const { left, width } = track.getBoundingClientRect()
    return Math.round((100 * (track.firstChild.getBoundingClientRect().right - left)) / width)
  })

/** The texts that stick out of the card, or that are cut short inside it. */
const spiltTexts = (page) =>
  page.locator(CARD).evaluate((card) => {
    const bounds = card.getBoundingClientRect()
    const spills = (element) => {
      const { left, right } = element.getBoundingClientRect()
      const isCut = element.scrollWidth > element.clientWidth + 1
      return left < bounds.left || right > bounds.right || isCut
    }
    return [...card.querySelectorAll('[dir]')].filter(spills).map((text) => text.textContent)
  })

test('the bars ease to their factors', async ({ app, page }) => {
  await app.launch()
  await app.openPlanet('Kepler-22 b')

  await expect.poll(() => filledShare(page, 'Temperature')).toBe(100)
  await expect.poll(() => filledShare(page, 'Size')).toBe(44)
})

for (const [planet, order] of [
  ['55 Cnc e', ['marker', 'Venus', 'Earth', 'Mars']],
  ['TRAPPIST-1 e', ['Venus', 'Earth', 'marker', 'Mars']],
  ['eps Eri b', ['Venus', 'Earth', 'Mars', 'marker']],
]) {
  test(`the strip places ${planet} among Venus, Earth and Mars`, async ({ app, page }) => {
    await app.launch()
    await app.openPlanet(planet)

    const strip = page.getByTestId('zone-strip')
    const find = (name) =>
      name === 'marker' ? strip.getByTestId('zone-marker') : strip.getByText(name)
    const centres = await Promise.all(order.map((name) => centreOf(find(name))))
    const places = centres.map(({ x }) => x)
    expect(places).toEqual([...places].sort((one, other) => one - other))
  })
}

for (const planet of ['GJ 667 C c', 'KIC 10001893 b']) {
  test(`the card of ${planet} is accessible, at 320 points with doubled text`, async ({
    app,
    page,
  }) => {
    await app.launch()
    await app.openPlanet(planet)
    await page.setViewportSize({ width: 320, height: 568 })
    await page.addStyleTag({ content: 'html { font-size: 200% }' })

    await expect.poll(() => spiltTexts(page)).toEqual([])
    const { violations } = await new AxeBuilder({ page }).include(CARD).analyze()
    expect(violations).toEqual([])
  })
}
