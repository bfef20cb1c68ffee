import { FAILURES } from '../../scripts/standIn/archive.js'
import { fullSizeSample } from '../../scripts/standIn/rows.js'
import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'
import { snapshotRows, SNAPSHOTS, withSnapshots } from '../support/snapshots.js'
import { expect, test } from './support/fixtures.js'
import { centreOf } from './support/touch.js'

const CONNECT = 'Connect to the internet once to download the catalogue'

const chip = (page, name) => page.getByRole('checkbox', { name, exact: true })
const scrollTop = (list) => list.evaluate((view) => view.scrollTop)

test('acceptance 1: the first launch downloads over 6,000 planets', async ({ app, archive }) => {
  archive.failure = 'stall'
  await app.visit()
  await expect(app.text('Downloading planet catalogue…')).toBeVisible()
  Object.assign(archive, { failure: null, rows: fullSizeSample() })
  await app.launch()
  await expect(app.count).toHaveText('6,123 planets')
})

test('acceptance 2: offline, the first launch asks to connect', async ({ app, page }) => {
  await page.route('**/TAP/sync*', (route) => route.abort('internetdisconnected'), { times: 1 })
  await app.visit()
  await expect(app.text(CONNECT)).toBeVisible()
  await expect(app.rows).toHaveCount(0)
  await app.button('Retry').tap()
  await expect(app.count).toHaveText('23 planets')
})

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

test('acceptance 6, 7 and 12: planets open offline', async ({ app, page, context, archive }) => {
  await app.launch()
  await page.reload()
  await expect(app.count).toBeVisible()
  await context.setOffline(true)

  await app.openPlanet('TRAPPIST-1 e')
  await expect(app.text('Likely temperate')).toBeVisible()
  await expect(page.getByTestId('property-distanceParsec')).toContainText('40.5 light-years')
  await app.goBack()
  await app.openPlanet('KIC 10001893 b')
  await expect(app.text('Insufficient data')).toBeVisible()
  await expect(page.getByTestId('property-radiusEarth')).toContainText('—')
  expect(archive.requests).toHaveLength(1)
})

test('acceptance 11: no failed refresh changes anything', async ({
  app,
  page,
  context,
  archive,
}) => {
  await page.clock.install({ time: new Date('2026-03-14T12:00:00') })
  await app.launch()
  await app.openTab('About')
  const before = await app.storage()
  await page.clock.fastForward('48:00:00')

  for (const failure of ['offline', ...FAILURES]) {
    await context.setOffline(failure === 'offline')
    archive.failure = failure
    const asked = page.waitForRequest('**/TAP/sync*')
    await app.button('Refresh catalogue').tap()
    await asked
    if (['stall', 'drip'].includes(failure)) await page.clock.fastForward('01:00')

    const toast = page.getByRole('alert')
    await expect(toast, failure).toContainText("Couldn't refresh; showing data from 14 Mar 2026")
    if (failure === 'drip') await expect(toast).toContainText('longer than a minute')
    if (failure === 'flood') await expect(toast).toContainText('too large')
    await expect(app.text('Downloaded 14 Mar 2026')).toBeVisible()
    expect(await app.storage()).toEqual(before)
    await page.clock.fastForward('00:10')
    await expect(toast).toBeHidden()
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

test('three is not evaluated until a planet opens', async ({ app, page }) => {
  const threeVersion = () => page.evaluate(() => window.__THREE__)
  await app.launch()
  expect(await threeVersion()).toBeUndefined()
  await app.openPlanet('K2-18 b')
  await expect.poll(threeVersion).toBeDefined()
})

withSnapshots(test)('the real replies show their known figures', async ({ app, page, archive }) => {
  archive.rows = snapshotRows()
  await app.launch()
  await expect(app.count).toHaveText('6,052 planets')
  await chip(page, 'Microlensing').tap()
  await expect(app.count).toHaveText('262 planets')
  await chip(page, 'Microlensing').tap()
  await app.searchBox.fill('trappist')
  await expect(app.count).toHaveText('7 planets')
  await app.openPlanet('TRAPPIST-1 e')
  await expect(page.getByTestId('property-distanceParsec')).toContainText('40.5 light-years')
  await app.goBack()

  archive.rows = snapshotRows(SNAPSHOTS.raw)
  await app.openTab('About')
  await app.button('Refresh catalogue').tap()
  await expect(app.count).toHaveText('6,298 planets')
})
