import { PNG } from 'pngjs'

export const range = (from, to) => Array.from({ length: to - from + 1 }, (_, i) => from + i)
export const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length

/** A PNG whose pixels are counted from its centre, with y downward. */
export function readPicture(png) {
  const { width, height, data } = PNG.sync.read(png)
  const offsetOf = (x, y) =>
    4 * (Math.round(Math.floor(height / 2) + y) * width + Math.round(Math.floor(width / 2) + x))
  const color = (x, y) => [...data.subarray(offsetOf(x, y), offsetOf(x, y) + 4)]
  const brightness = (x, y) => {
    const at = offsetOf(x, y)
    return (data[at] + data[at + 1] + data[at + 2]) / 3
  }
  return { width, height, data, color, brightness }
}

/** The points of a square of a picture. */
export const square = (x, y, reach) =>
  range(y - reach, y + reach).flatMap((row) => range(x - reach, x + reach).map((at) => [at, row]))

export const meanColor = (picture, points) =>
  [0, 1, 2].map((channel) => mean(points.map(([x, y]) => picture.color(x, y)[channel])))

/** The distance from the centre to the lit limb, on the left. A star is too small to count. */
export function litRadius({ width, brightness }) {
  const isSurface = (x) => range(0, 7).every((step) => brightness(x + step, 0) > 30)
  return -range(-Math.floor(width / 2), 0).find(isSurface)
}

function correlation(first, second) {
  const [a, b] = [first, second].map((values) => {
    const middle = mean(values)
    return values.map((value) => value - middle)
  })
  const dot = (left, right) => mean(left.map((value, i) => value * right[i]))
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b))
}

/** Finds, in a later picture, the features that were round a point, and says how far they went. */
export function findShift(before, after, { x, y }) {
  const REACH = 72
  const patch = square(x, y, 12)
  const sample = (picture, dx, dy) => patch.map(([px, py]) => picture.brightness(px + dx, py + dy))
  const features = sample(before, 0, 0)
  return square(0, 0, REACH)
    .map(([dx, dy]) => ({ dx, dy, match: correlation(features, sample(after, dx, dy)) }))
    .reduce((best, shift) => (shift.match > best.match ? shift : best))
}

/** How often a series of brightnesses turns between rising and falling, small wobbles aside. */
function countSwings(values) {
  const SWING = 14
  let swings = 0
  let direction = 0
  let [low, high] = [values[0], values[0]]
  for (const value of values) {
    low = Math.min(low, value)
    high = Math.max(high, value)
    const turn = value > low + SWING ? 1 : value < high - SWING ? -1 : 0
    if (turn === 0) continue
    if (turn !== direction) swings++
    direction = turn
    low = high = value
  }
  return swings
}

/** Counts stripes that lie at an angle, by averaging the picture along them. */
export function countStripes({ brightness }, radius, angle) {
  const span = (share) => range(-Math.round(share * radius), Math.round(share * radius))
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  const at = (along, across) => brightness(along * cos - across * sin, along * sin + across * cos)
  return countSwings(span(0.8).map((across) => mean(span(0.3).map((along) => at(along, across)))))
}
