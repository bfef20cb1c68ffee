import { DAYS_PER_YEAR } from './inputs.js'
import { formatDecimals, formatLightYears, formatSignificant } from '../utils/format.js'
import { caveatsOf } from './caveats.js'
import { COLUMNS } from './columns.js'
import { toLightYears } from './record.js'

const GROUPS = ['planet', 'orbit', 'star', 'discovery']
const LIMIT_SIGNS = { 1: '< ', '-1': '> ', 0: '' }

/** Each gives the value as text, and a unit where that depends on the value. */
const FORMATS = {
  plain: (value) => [String(value)],
  significant: (value) => [formatSignificant(value)],
  coordinate: (degrees) => [formatDecimals(degrees, 4)],
  antilog: (logarithm) => [formatSignificant(10 ** logarithm)],
  distance: (parsecs) => [formatLightYears(toLightYears(parsecs)), 'lightYears'],
  yesNo: (flag, t) => [t(flag ? 'properties:yes' : 'properties:no')],
  period(days) {
    if (days < 1) return [formatSignificant(days * 24), 'hours']
    if (days < 1000) return [formatSignificant(days), 'days']
    return [formatSignificant(days / DAYS_PER_YEAR), 'years']
  },
  age(billions) {
    if (billions >= 1) return [formatSignificant(billions), 'billionYears']
    // The archive rounds the ages of the youngest stars to 0.
    return [billions === 0 ? '< 10' : formatSignificant(billions * 1000), 'millionYears']
  },
}

function describeProperty(planet, column, t) {
  const { field, isExtra } = column
  const label = t(`properties:labels.${field}`)
  const value = (isExtra ? planet.extra : planet)[field]
  if (value === null) return { field, label, text: null, note: null }

  const [figure, unit = column.unit] = FORMATS[column.format](value, t)
  const { limit, note } = caveatsOf(planet, field)
  const count = figure === '1' ? 1 : 2
  const remark = limit === 0 ? note : limit === 1 ? 'upperLimit' : 'lowerLimit'
  return {
    field,
    label,
    text: LIMIT_SIGNS[limit] + (unit ? t(`properties:units.${unit}`, { figure, count }) : figure),
    note: remark && t(`properties:notes.${remark}`),
  }
}

/** A planet's properties in words, by group. A missing value's text is null. */
export function propertySheet(planet, t) {
  return GROUPS.map((group) => ({
    group,
    title: t(`properties:groups.${group}`),
    properties: COLUMNS.filter((column) => column.group === group).map((column) =>
      describeProperty(planet, column, t)
    ),
  }))
}
