import { fullSizeSample } from '../../scripts/standIn/rows.js'
import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'
import { expect, test } from './support/fixtures.js'
import { centreOf } from './support/touch.js'

const chip = (page, name) => page.getByRole('checkbox', { name, exact: true })
const scrollTop = (list) => list.evaluate((view) => view.scrollTop)

test('acceptance 3 to 5: search, methods and the habitable filter', async ({ app, page }) => {
  await app.launch()
  await app.searchBox.pressSequentially('trappist')
  await expect(app.count).toHaveText('3 planets')
  await expect(app.rows).toHaveText(Array(3).fill(/TRAPPIST-1 /))
  await app.button('Clear search').tap()

  await chip(page, 'Microlensing').tap()
  await expect(app.rows).toHaveText([/Microlensing/])
  await chip(page, 'Microlensing').tap()
  await expect(app.count).toHaveText('23 planets')

  await page.getByRole('switch').tap()
  await expect(app.count).toHaveText('7 planets')
  for (const row of await app.rows.all()) {
    await expect(row).toHaveAccessibleName(/score (100|[6-9]\d), Likely temperate/)
  }
})

test('pulling refreshes the list, from its top only', async ({ app, page, archive, touch }) => {
  await app.launch()
  const list = page.getByTestId('planet-list')
  const pullDown = async () => touch.drag(await centreOf(list), { dy: 200 })
  await list.evaluate((view) => (view.scrollTop = 150))
  await pullDown()
  await expect.poll(() => scrollTop(list)).toBe(0)

  archive.rows = SAMPLE_ROWS.slice(1)
  await pullDown()
  await expect(app.count).toHaveText('22 planets')
  expect(archive.requests).toHaveLength(2)
})

test('the list mounts under 60 rows and keeps its place', async ({ app, page, archive }) => {
  archive.rows = fullSizeSample()
  await app.launch()
  const list = page.getByTestId('planet-list')
  const expectFewRows = async () =>
    expect(await page.getByTestId('planet-row').count()).toBeLessThan(60)
  const rowInView = () =>
    page.evaluate(() => document.elementFromPoint(195, 400).closest('[role=button]')?.ariaLabel)

  for (const top of [1e6, 2e5, 3e4]) {
    await list.evaluate((view, to) => (view.scrollTop = to), top)
    await expect.poll(rowInView).toMatch(/^Synthetic/)
    await expectFewRows()
  }
  expect(await scrollTop(list)).toBeGreaterThan(2e4)
  const place = await rowInView()
  await page.touchscreen.tap(195, 400)
  await expect(page.getByTestId('property-telescope')).toBeAttached()
  await expectFewRows()
  await app.goBack()
  await expect.poll(rowInView).toBe(place)

  await app.openTab('About')
  await app.button('Refresh catalogue').tap()
  await expect(page.getByRole('alert')).toContainText('Catalogue updated')
  await expectFewRows()
  await app.openTab('Explore')
  await expect.poll(rowInView).toBe(place)

  await app.searchBox.fill('synthetic')
  await expect.poll(() => scrollTop(list)).toBe(0)
  await expect(app.row('Synthetic-1 b')).toBeInViewport()
  await expect(app.searchBox).toBeFocused()
})
