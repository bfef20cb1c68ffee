/** Puts thousands separators into a number that is already rounded. */
export function groupDigits(number) {
  return String(number).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))
}

const withTrueMinus = (text) => text.replace(/^-/, '−')

const withoutExponent = (number) =>
  String(number).replace(
    /(\d)\.?(\d*)e-(\d+)/,
    (_, first, rest, power) => `0.${'0'.repeat(power - 1)}${first}${rest}`
  )

/** Rounds to significant figures, but keeps every whole digit below a million. */
export function formatSignificant(value, figures = 3) {
  const size = Math.abs(value)
  const keepsWholeDigits = size >= 10 ** figures && size < 1e6
  const rounded = keepsWholeDigits ? Math.round(value) : Number(value.toPrecision(figures))
  return withTrueMinus(groupDigits(withoutExponent(rounded)))
}

export function formatDecimals(value, decimals) {
  return withTrueMinus(groupDigits(Number(value.toFixed(decimals))))
}

/** One decimal below 100 light-years, whole numbers above. */
export function formatLightYears(lightYears) {
  return lightYears < 99.95 ? lightYears.toFixed(1) : groupDigits(Math.round(lightYears))
}
