// Some stars are named by a survey and their place in the sky, which people cut short:
// "2MASS J12073346-3932539" is known as "2M1207" and as "2MASS J1207-3932".
import { keyOf } from './keys.js'

const IN_A_NAME = /^(\S+) [BJ]?(\d{4}[\d.]*)[+-](\d[\d.]*)$/
const IN_A_KEY = /^(.+?)[bj]?(\d{4})(\d*)$/

/** The survey and the two coordinates in a system's name, or null if it has none. */
export function coordinatesOf(system) {
  const parts = IN_A_NAME.exec(system)
  if (!parts) return null
  const [survey, ascension, declination] = parts.slice(1).map(keyOf)
  return { survey, ascension, declination }
}

/** Those of the names whose survey and coordinates the key gives the start of. */
export function namesCutShortTo(key, names) {
  const [, surveyStart, firstDigits, moreDigits] = IN_A_KEY.exec(key) ?? []
  if (!surveyStart) return []
  return names.filter(({ coordinates: { survey, ascension, declination } }) => {
    if (!survey.startsWith(surveyStart)) return false
    // The key has lost the sign between the coordinates, so each place for it is tried.
    for (let cut = 0; ascension.startsWith(firstDigits + moreDigits.slice(0, cut)); cut++) {
      if (declination.startsWith(moreDigits.slice(cut))) return true
    }
    return false
  })
}
