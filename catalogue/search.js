import { MAY_HAVE_SPELLINGS, spellingsOf, spellOutGreek } from './spellings.js'

// Spacing, accents, and ASCII and typographic punctuation; all but the line feed.
const IGNORED = /[\t -/:-@[-`{-¿\u02b9-\u036f\u2000-\u2bff\ufeff]/g

/** Lower-case texts, one for each row, and the same as one string for a quick "is it anywhere". */
const haystack = (joined) => ({ joined, rows: joined.split('\n') })

const squeeze = (text) => text.normalize('NFKD').toLowerCase().replace(IGNORED, '')

/** Prepares names for searching. It works on one long string, which is quick without a JIT. */
export function indexNames(names) {
  // Each spelling starts with a carriage return, so no match can run from one into the next.
  const spelt = names.map((name) =>
    MAY_HAVE_SPELLINGS.test(name) ? spellingsOf(name).join('\r') : name
  )
  return {
    literal: haystack(names.join('\n').toLowerCase()),
    loose: haystack(squeeze(`\r${spelt.join('\n\r')}`)),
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
