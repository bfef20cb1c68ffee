import toArray from 'lodash/toArray.js'

export const LONGEST_NOTE = 500

/** Characters as people count them: an emoji, or a letter with its accent, is one. */
export const noteLength = (text) => toArray(text).length

/** What is stored for a typed text: the text as typed, or null if it is blank. */
export const noteFrom = (text) => (text.trim() === '' ? null : text)

export const firstLine = (note) => note.trim().split(/[\r\n]/, 1)[0]

/** How many characters a text has beyond what a note can hold. */
export const excessOf = (text) => Math.max(0, noteLength(text) - LONGEST_NOTE)
