import leven from 'leven'

import { keyOf } from './keys.js'
import { letterUnder } from './nameIndex.js'

const MOST_SLIPS = 2

// A star's name, then perhaps a component, then a planet's letter or number.
const STAR_AND_PLANET = /^(.+?[\d ])\W*(?:ab?|([bc]))?\W*(?:([b-z])|\.\d\d)$/

const slipsAllowedIn = ({ length }) => (length < 3 ? 0 : length < 5 ? 1 : MOST_SLIPS)
const digitsOf = (key) => key.replace(/\D/g, '')

/**
 * The names worth measuring. Of a key's three pieces, one slip leaves two whole and two slips one,
 * and only a name with the same number may be two slips away.
 */
function namesNear(index, key) {
  const cut = (thirds) => Math.round((key.length * thirds) / 3)
  const [first, second, last] = [0, 1, 2].map((n) => key.slice(cut(n), cut(n + 1)))
  const [number = ''] = /\d+/.exec(key) ?? []
  const found = []
  for (const { names, keys } of [index.plain, index.varied]) {
    keys.each.forEach((other, i) => {
      const pieces = other.includes(first) + other.includes(second) + other.includes(last)
      if (pieces > 1 || (pieces === 1 && other.includes(number))) {
        found.push({ key: other, text: names[i].text, name: names[i] })
      }
    })
  }
  return found
}

/** A name's first word stands for the name, or for itself if it starts the names of many stars. */
function firstWordsOf(candidates) {
  const words = new Map()
  for (const { text, name } of candidates) {
    const word = text.split(/[ '-]/, 1)[0]
    const known = words.get(word)
    if (!known) words.set(word, { key: keyOf(word), text, name })
    else if (known.name && known.name.rows !== name.rows)
      words.set(word, { key: known.key, text: word })
  }
  return [...words.values()]
}

/** Whether a name is of the component that was typed, and has a planet with the letter. */
function hasPlanet(index, name, component, letter) {
  if (!name || !letter) return false
  if (component && name.component !== component) return false
  return name.rows.some((row) => letterUnder(name, row, index) === letter)
}

/** The name nearest to a tidy search text that found nothing, or null if none is near. */
export function suggestName(index, text) {
  const [, star = text, component, letter] = STAR_AND_PLANET.exec(text) ?? []
  const key = keyOf(star)
  if (key === '') return null
  const digits = digitsOf(key)
  const named = namesNear(index, key)

  const allowed = slipsAllowedIn(key)
  const bound = { maxDistance: allowed + 1 }
  let best = { cost: Infinity, text: null }
  for (const other of digits ? named : [...named, ...firstWordsOf(named)]) {
    if (Math.abs(other.key.length - key.length) > allowed) continue
    const slips = leven(key, other.key, bound)
    if (slips > allowed || slips > best.cost) continue
    // Another number is another star, so it counts as one more slip. The rest only breaks ties.
    const distance = slips + (digitsOf(other.key) === digits ? 0 : 1)
    const isPlanet = hasPlanet(index, other.name, component, letter)
    const cost = distance + (other.key[0] === key[0] ? 0 : 0.5) + (isPlanet ? 0 : 0.25)
    if (distance > MOST_SLIPS || cost >= best.cost) continue
    best = { cost, text: isPlanet ? `${other.text} ${letter}` : other.text }
  }
  return best.text
}
