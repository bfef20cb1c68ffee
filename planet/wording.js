// The one wording of each kind of quantity. `t` is i18next's.
import { formatListed, formatPercent, formatRoughly, formatSignificant } from '../utils/format.js'
import { DAYS_PER_YEAR } from './solarSystem.js'

const ZERO_CELSIUS_K = 273.15
const HOURS_PER_DAY = 24
const LONGEST_IN_DAYS = 2 * DAYS_PER_YEAR
const MILLION = 1e6

/** A number that is already text, and its unit in the right plural form. */
export const withUnit = (unit, figure, t) =>
  t(`properties:units.${unit}`, { figure, count: figure === '1' ? 1 : 2 })

/** For a sentence: "more than 4 years", "an estimated 2.1 times". */
export const withMarkInWords = (text, mark, t) =>
  mark ? t(`properties:inWords.${mark}`, { text }) : text

/** For a table: "> 4 years". Only a limit has a sign. */
export const withMarkAsSign = (text, mark) => (({ atMost: '< ', atLeast: '> ' })[mark] ?? '') + text

/** Two figures, but every whole digit: 112 days is not 110. */
export const formatForSentence = (value) => formatSignificant(value, 2)

export function wordPeriod(days, t, format = formatListed) {
  if (days < 1) return withUnit('hours', format(days * HOURS_PER_DAY), t)
  if (days < LONGEST_IN_DAYS) return withUnit('days', format(days), t)
  return withUnit('years', format(days / DAYS_PER_YEAR), t)
}

export function wordAge(billions, t, format = formatListed) {
  return billions < 1
    ? withUnit('millionYears', format(billions * 1000), t)
    : withUnit('billionYears', format(billions), t)
}

export const wordKelvin = (kelvin, t) => withUnit('kelvin', formatSignificant(kelvin), t)

export const wordCelsius = (kelvin, t) =>
  withUnit('celsius', formatSignificant(Math.round(kelvin - ZERO_CELSIUS_K)), t)

function wordRatio(ratio, t) {
  if (ratio < 0.01) return t('properties:amount.fraction', { figure: formatRoughly(1 / ratio) })
  if (ratio >= 1.1) return t('properties:amount.times', { figure: formatRoughly(ratio) })
  return t('properties:amount.percent', { figure: formatPercent(ratio) })
}

/** A Figure as a multiple, to stand before a noun: "65% of", "an estimated 2.1 times". */
export function wordAmount({ value, mark }, t) {
  if (value < 1 / MILLION) return t('properties:amount.tiny')
  if (value > MILLION) return t('properties:amount.vast')
  return withMarkInWords(wordRatio(value, t), mark, t)
}
