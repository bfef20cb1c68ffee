import { formatSignificant } from '../../utils/format.js'

const ZERO_CELSIUS_K = 273.15
const MILLION = 1e6

/** Rounds to the two figures that a sentence can carry. */
export const roughly = (value) => formatSignificant(Number(value.toPrecision(2)))

function amountWithinReach(ratio, t) {
  if (ratio < 0.01) return t('habitability:amount.fraction', { value: roughly(1 / ratio) })
  if (ratio >= 1.1) return t('habitability:amount.times', { value: roughly(ratio) })
  const percent = 100 * ratio
  const value = percent < 10 ? roughly(percent) : Math.round(percent)
  return t('habitability:amount.percent', { value })
}

/** A figure beside Earth's, to stand before a noun: "65% of", "an estimated 2.1 times". */
export function wordAmount({ value, qualifier }, t) {
  if (value < 1 / MILLION) return t('habitability:amount.tiny')
  if (value > MILLION) return t('habitability:amount.vast')
  const amount = amountWithinReach(value, t)
  return qualifier ? t(`habitability:amount.${qualifier}`, { amount }) : amount
}

export const wordKelvin = (kelvin, t) =>
  t('habitability:units.kelvin', { value: formatSignificant(kelvin) })

export function wordTemperature(kelvin, t) {
  const celsius = formatSignificant(Math.round(kelvin - ZERO_CELSIUS_K))
  return t('habitability:units.kelvinAndCelsius', { kelvin: wordKelvin(kelvin, t), celsius })
}

/** A number and its unit, in the plural form that the rounded number takes. */
export function wordCount(unit, value, t) {
  const count = Number(value.toPrecision(2))
  return t(`habitability:units.${unit}`, { count, value: formatSignificant(value, 2) })
}

export function wordAge(gigayears, t) {
  if (gigayears < 0.001) return t('habitability:units.newborn')
  return gigayears < 0.995
    ? t('habitability:units.millionYears', { value: roughly(1000 * gigayears) })
    : t('habitability:units.billionYears', { value: roughly(gigayears) })
}
