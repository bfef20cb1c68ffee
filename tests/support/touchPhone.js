/** Android's touch slop, in points. */
const SLOP = 8

/** A pinch starts once its span has changed by two slops, and is active after one more. */
const PINCH_SLOP = 3 * SLOP

const isOutside = (value, low = -Infinity, high = Infinity) => value < low || value > high

/** A pan's state after a move. As in gesture-handler's PanGestureHandler.kt, failing comes first. */
function panState(pan, fingers) {
  const [dx, dy] = fingers.at(-1)
  if (isOutside(fingers.length, pan.minPointers, pan.maxPointers)) return 'failed'
  if (isOutside(dy, pan.failOffsetYStart, pan.failOffsetYEnd)) return 'failed'
  if (isOutside(dx, pan.activeOffsetXStart, pan.activeOffsetXEnd)) return 'active'
  return Math.hypot(dx, dy) >= pan.minDist ? 'active' : 'began'
}

/**
 * Whether a touch in a scroll view on Android goes to the 'globe' or the 'page', given the globe's
 * pans and how far each finger goes in each move. Gestures see a move before the scroll view does,
 * and whichever takes the touch cancels the other.
 */
export function takerOfTouch(pans, steps) {
  for (let moves = 1; ; moves++) {
    const fingers = steps.map((step) => step.map((points) => points * moves))
    const [first, last] = [fingers[0], fingers.at(-1)]
    const isPinch = Math.hypot(last[0] - first[0], last[1] - first[1]) > PINCH_SLOP
    if (isPinch || pans.some((pan) => panState(pan, fingers) === 'active')) return 'globe'
    if (Math.abs(first[1]) > SLOP) return 'page'
  }
}
