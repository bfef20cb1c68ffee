import { AxeBuilder } from '@axe-core/playwright'

import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'
import { expect, test } from './support/fixtures.js'
import { watchGlobe } from './support/globeWatch.js'
import { centreOf } from './support/touch.js'

const PAGE = '[data-testid="planet-page"]'
const SMALL_PHONE = { width: 320, height: 568 }

/** As many planets as the largest known system has, two of them almost in one place. */
const CROWDED = [220, 200, 70, 14, 8, 5, 2.9, 1.4].map((pl_insol, index) => ({
  pl_name: `Crowded-8 ${'bcdefghi'[index]}`,
  hostname: 'Crowded-8',
  pl_insol,
  pl_rade: 1 + index,
  st_teff: 6000,
}))

test.beforeEach(({ archive }) => {
  archive.rows = [...SAMPLE_ROWS, ...CROWDED]
})

/** How much of a factor's track its fill covers, in points. */
const filledShare = (page, name) =>
  page.getByRole('progressbar', { name }).evaluate((track) => {
    const { left, width } = track.getBoundingClientRect()
    return Math.round((100 * (track.firstChild.getBoundingClientRect().right - left)) / width)
  })

/** The texts that stick out of the page's margins, or that are cut short. */
const spiltTexts = (page) =>
  page.locator(PAGE).evaluate((view) => {
    const spills = (element) => {
      const { left, right } = element.getBoundingClientRect()
      return left < 16 || right > innerWidth - 16 || element.scrollWidth > element.clientWidth + 1
    }
    return [...view.querySelectorAll('div[dir]')].filter(spills).map((text) => text.textContent)
  })

const smallTargets = (page) =>
  page
    .locator(`${PAGE} :is([role=button], [role=radio])`)
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => control.ariaLabel)
    )

const title = (page, name) => page.getByRole('heading', { name, exact: true })

test('the bars ease to their factors', async ({ app, page }) => {
  await app.launch()
  await app.openPlanet('Kepler-22 b')

  await expect.poll(() => filledShare(page, 'Mild temperature')).toBe(100)
  await expect.poll(() => filledShare(page, 'Earth-like size')).toBe(44)
})

for (const [planet, order] of [
  ['55 Cnc e', ['marker', 'Earth']],
  ['Kepler-442 b', ['Earth', 'marker', 'Mars']],
  ['eps Eri b', ['Earth', 'marker']],
]) {
  test(`the strip places ${planet} by its light`, async ({ app, page }) => {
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

test('the first two screens hold the distance, the score, why, and the strip', async ({
  app,
  page,
}) => {
  await app.launch()
  for (const planet of ['TRAPPIST-1 e', 'Crowded-8 b']) {
    await app.openPlanet(planet)
    await expect(page.getByTestId('key-facts')).toBeInViewport({ ratio: 1 })
    for (const last of [page.getByTestId('insight').last(), page.getByRole('radio').last()]) {
      const { y, height } = await last.boundingBox()
      expect(y + height).toBeLessThan(2 * page.viewportSize().height)
    }
    await app.goBack()
  }
})

test('marks and chips hop between siblings on one globe, and Back returns to the list', async ({
  app,
  page,
}) => {
  const globe = await watchGlobe(page)
  await page.setViewportSize(SMALL_PHONE)
  await app.launch()
  await app.openPlanet('Crowded-8 e')

  for (const letter of 'bci') {
    const mark = page.getByTestId('zone-strip').getByText(letter, { exact: true })
    await mark.scrollIntoViewIfNeeded()
    const { x, y } = await centreOf(mark)
    await page.touchscreen.tap(x, y + 25)
    await expect(title(page, `Crowded-8 ${letter}`)).toBeVisible()
    await expect(globe.view).toBeInViewport()
  }
  for (const letter of 'dh') {
    await page.getByRole('radio', { name: `Crowded-8 ${letter}` }).tap()
    await expect(title(page, `Crowded-8 ${letter}`)).toBeVisible()
  }
  await expect.poll(async () => (await globe.totals()).liveContexts).toBe(1)

  await app.goBack()
  await expect(app.searchBox).toHaveValue('Crowded-8 e')
  await expect(page.locator(PAGE)).toHaveCount(0)
})

for (const planet of ['GJ 667 C c', 'Crowded-8 b', 'HD 209458 b', 'KIC 10001893 b']) {
  test(`the page of ${planet} is accessible at 320 points, also with doubled text`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE)
    await app.launch()
    await app.openPlanet(planet)
    await page.getByTestId('property-eccentricity').tap()
    await expect(page.getByTestId('meaning')).toContainText('How stretched')
    expect(await smallTargets(page)).toEqual([])

    await page.addStyleTag({ content: 'html { font-size: 200% }' })
    await expect.poll(() => spiltTexts(page)).toEqual([])
    const { violations } = await new AxeBuilder({ page }).include(PAGE).analyze()
    expect(violations).toEqual([])
  })
}
