import { seededRandom } from '../../utils/random.js'

const ODD_JSON = `null 0 -1 0.5 7 1e9 1e999 "" "x" "7" "__proto__" "length" true [] [1] {} {"a":1}`
const VALUE = /"(?:[^"\\]|\\.)*"|-?\d[\d.e+-]*|null|true|false/g

/** Puts other JSON in the place of some text, padded so that the length does not show it. */
function overwrite(text, start, length, json) {
  return text.slice(0, start) + json.padEnd(length) + text.slice(start + length)
}

/** A stored value with one seeded fault. Most keep it valid JSON of the same length. */
export function spoil(text, seed) {
  const random = seededRandom(seed)
  const below = (limit) => Math.floor(random() * limit)
  const oneOf = (items) => items[below(items.length)]
  const at = below(text.length)
  function swapValue() {
    const { 0: value, index } = oneOf([...text.matchAll(VALUE)])
    const fitting = ODD_JSON.split(' ').filter((json) => json.length <= value.length)
    return overwrite(text, index, value.length, oneOf(fitting))
  }
  return oneOf([
    swapValue,
    swapValue,
    swapValue,
    swapValue,
    () => overwrite(text, at, 1, oneOf([...'09-e.x"[{,'])),
    () => oneOf([text.slice(0, at), ...ODD_JSON.split(' ')]),
  ])()
}
