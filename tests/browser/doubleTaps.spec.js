import { expect, test } from './support/fixtures.js'
import { doubleTap, tapQuickly } from './support/tapClock.js'
import { centreOf } from './support/touch.js'

/** A point on `control` that `other`, measured earlier, also covered. */
async function overlap(control, other) {
  const box = await control.boundingBox()
  const middle = (start, size) => {
    const from = Math.max(box[start], other[start])
    const to = Math.min(box[start] + box[size], other[start] + other[size])
    expect(to).toBeGreaterThan(from)
    return (from + to) / 2
  }
  return { x: middle('x', 'width'), y: middle('y', 'height') }
}

test.beforeEach(({ app }) => app.launch())

test('a double tap that closes a screen does not reach the star, or Back', async ({
  app,
  page,
}) => {
  await app.openPlanet('K2-18 b')
  const star = await app.button('Save planet').boundingBox()
  const back = await app.button('Back').boundingBox()
  const expectUntouched = async () => {
    await expect(app.text('mine')).toBeVisible()
    await expect(app.button('Remove from saved')).toBeVisible()
    await expect(page.getByRole('alertdialog')).toBeHidden()
  }
  await app.button('Note').tap()
  await page.getByRole('textbox').fill('mine')
  await doubleTap(page, await overlap(app.button('Save'), star))
  await expectUntouched()

  await page.getByRole('button', { name: /full screen/i }).tap()
  await doubleTap(page, await overlap(page.getByRole('button', { name: /^Close/ }), back))
  await expectUntouched()
})

test('a double tap on a bin removes one planet', async ({ app, page }) => {
  for (const name of ['K2-18 b', 'TOI-700 d', '55 Cnc e']) {
    await app.openPlanet(name)
    await app.button('Save planet').tap()
    await app.goBack()
  }
  await app.openTab('Saved')
  await doubleTap(page, await centreOf(app.button('Remove 55 Cnc e')))
  await expect(app.text('Removed 55 Cnc e')).toBeVisible()
  await expect(page.getByTestId('saved-row')).toHaveCount(2)
})

test('a double tap on Keep editing does not reach Delete', async ({ app, page }) => {
  const text = 'x'.repeat(501)
  await app.openPlanet('K2-18 b')
  await app.writeNote('mine')
  await app.button('Note').tap()
  await page.getByRole('textbox').fill(text)
  // Only in a window this low does the one lie over the other.
  await page.setViewportSize({ width: 390, height: 170 })
  await app.button('Delete').evaluate((button) => button.scrollIntoView())
  const deleteButton = await app.button('Delete').boundingBox()
  await app.button('Close').tap()
  await doubleTap(page, await overlap(app.button('Keep editing'), deleteButton))
  await expect(page.getByRole('textbox')).toHaveValue(text)
})

test('quick taps on one control, or on two places, all count', async ({ app, page }) => {
  const chip = page.getByRole('checkbox').first()
  const toggle = page.getByRole('switch')
  const [onChip, onToggle] = [await centreOf(chip), await centreOf(toggle)]
  await tapQuickly(page, [onChip, onChip, onToggle], 80)
  await expect(toggle).toBeChecked()
  await expect(chip).not.toBeChecked()
})
