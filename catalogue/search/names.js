import { spellingsOf, spellOutGreek } from './spellings.js'

// Spacing, accents, and ASCII and typographic punctuation; all but the line feed.
const IGNORED = /[\t -/:-@[-`{-¿\u02b9-\u036f\u2000-\u2bff\ufeff]/g

// Room for every spelling of any real name. Some characters grow many times over when decomposed.
const LONGEST_KEY = 500

const squeeze = (text) => text.normalize('NFKD').toLowerCase().replace(IGNORED, '')

/** For each name, all its spellings without spacing or punctuation. The catalogue stores these. */
export function searchKeysOf(names) {
  // Each spelling starts with a carriage return, so no match can run from one into the next.
  const spelt = names.map((name) => spellingsOf(name).join('\r'))
  // One long string is quicker than many short ones without a JIT.
  const keys = squeeze(`\r${spelt.join('\n\r')}`).split('\n')
  return keys.map((key) => key.slice(0, LONGEST_KEY))
}

/** Lower-case texts, one for each row, and the same as one string for a quick "is it anywhere". */
export function indexNames({ name, searchKey }) {
  const joined = name.join('\n').toLowerCase()
  return {
    literal: { joined, rows: joined.split('\n') },
    loose: { joined: searchKey.join('\n'), rows: searchKey },
  }
}

function containing({ joined, rows }, needle) {
  return needle !== '' && joined.includes(needle) ? (row) => rows[row].includes(needle) : null
}

function containingLoosely(index, text) {
  const squeezed = squeeze(text)
  // A Greek letter starts a name: π is not the "pi" in EPIC.
  const start = /^[α-ω]/.test(squeezed) ? '\r' : ''
  return containing(index.loose, start + spellOutGreek(squeezed))
}

/** "Proxima b" leaves out part of its star's name, and "Barnard's Star b" adds to it. */
function withStarCutShort(index, text) {
  const [, star, planet = ''] = /^(.*?)(?:\W?s star|\Ws)?( [b-z])?$/.exec(text)
  const isStar = /\d$/.test(star) ? null : containingLoosely(index, star)
  return isStar && ((row) => isStar(row) && index.literal.rows[row].endsWith(planet))
}

/**
 * A test of row numbers for what someone typed, or null if it is blank. Names that contain the
 * text itself win. Only when there is none are other spellings tried.
 */
export function matcherFor(index, typed) {
  const text = typed.trim().replace(/\s+/g, ' ').toLowerCase()
  if (text === '') return null
  return (
    containing(index.literal, text) ??
    containingLoosely(index, text) ??
    withStarCutShort(index, text) ??
    (() => false)
  )
}
