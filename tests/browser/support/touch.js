import { setTimeout as rest } from 'node:timers/promises'

const STEPS = 12

// A finger lifted in motion starts a fling, and Chromium spends the next tap on stopping it.
const REST_BEFORE_LIFTING_MS = 150

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Real touch input, through Chromium's own input pipeline. A finger is `{ x, y }`. */
export async function createTouch(page) {
  const session = await page.context().newCDPSession(page)
  let fingers = []
  const send = (type, points) => {
    fingers = points
    const touchPoints = points.map((point, id) => ({ ...point, id }))
    return session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  const touch = {
    press: (...points) => send('touchStart', points),
    release: () => send('touchEnd', []),
    /** Moves each finger that is down to its new place, in small steps. */
    async moveTo(...targets) {
      const starts = fingers
      for (let step = 1; step <= STEPS; step++) {
        const towards = (from, to) => from + ((to - from) * step) / STEPS
        await send(
          'touchMove',
          starts.map(({ x, y }, i) => ({
            x: towards(x, targets[i].x),
            y: towards(y, targets[i].y),
          }))
        )
      }
    },
    async drag(from, { dx = 0, dy = 0 }) {
      await touch.press(from)
      await touch.moveTo({ x: from.x + dx, y: from.y + dy })
      await rest(REST_BEFORE_LIFTING_MS)
      await touch.release()
    },
  }
  return touch
}
