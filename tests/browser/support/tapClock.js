// A test taps faster than a person can, and the app would take two taps on one place for a double
// tap. So the page is told that a second passed before each tap, without the test waiting for it.
const PAUSE_MS = 1000

export const paceTaps = (page) =>
  page.addInitScript((pause) => {
    let now = 0
    window.nextTapGaps = []
    addEventListener(
      'click',
      (click) => {
        now += window.nextTapGaps.shift() ?? pause
        Object.defineProperty(click, 'timeStamp', { value: now })
      },
      { capture: true }
    )
  }, PAUSE_MS)

/** Taps each point in turn, `gapMs` apart by the page's clock however slow the machine is. */
export async function tapQuickly(page, points, gapMs = 150) {
  for (const [index, { x, y }] of points.entries()) {
    await page.evaluate((gaps) => (window.nextTapGaps = gaps), index === 0 ? [] : [gapMs])
    await page.touchscreen.tap(x, y)
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))
    )
  }
  await page.evaluate(() => (window.nextTapGaps = []))
}

export const doubleTap = (page, point) => tapQuickly(page, [point, point])
