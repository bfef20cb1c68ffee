import {
  formatDecimals,
  formatLightYears,
  formatListed,
  formatSignificant,
} from '../utils/format.js'
import { PROPERTIES } from './columns.js'
import { listedFigure } from './figures.js'
import { isFieldDoubtful } from './portrait.js'
import { toLightYears } from './record.js'
import { withMarkAsSign, withUnit, wordAge, wordPeriod } from './wording.js'

const GROUPS = ['planet', 'orbit', 'star', 'discovery']

const FORMATS = {
  plain: String,
  listed: (value) => formatListed(value),
  significant: (value) => formatSignificant(value),
  angle: (degrees) => formatDecimals(degrees, 4),
  antilog: (logarithm) => formatSignificant(10 ** logarithm),
  distance: (parsecs, t) => withUnit('lightYears', formatLightYears(toLightYears(parsecs)), t),
  yesNo: (flag, t) => t(flag ? 'properties:yes' : 'properties:no'),
  period: wordPeriod,
  age: wordAge,
}

/** What the portrait has to say of one of the archive's fields. */
function remarkOn(field, portrait, t) {
  const { climate, star } = portrait
  if (isFieldDoubtful(portrait, field)) return t('properties:notes.doubtful')
  if (climate === 'glowing' && field === 'eqTempK') return t('properties:notes.ownHeat')
  return field === 'hostName' && star !== 'unknown' ? t(`portrait:stars.${star}`) : null
}

/** What stands beside a Figure in a table: the portrait's remark on its field, or else its mark. */
export const noteOn = (field, { mark }, portrait, t) =>
  remarkOn(field, portrait, t) ?? (mark && t(`properties:notes.${mark}`))

function wordFigure({ value, mark }, { unit, format, per }, t) {
  const text = FORMATS[format](per ? value / per : value, t)
  return withMarkAsSign(unit ? withUnit(unit, text, t) : text, mark)
}

/** A field that the planet has, as the sheet words it. */
export function wordProperty(planet, field, t) {
  const property = PROPERTIES.find((one) => one.field === field)
  return wordFigure(listedFigure(planet, field), property, t)
}

function describeProperty({ planet, portrait }, property, t) {
  const { field, source = field } = property
  const label = t(`properties:labels.${field}`)
  const figure = listedFigure(planet, source)
  if (figure === null) return { field, label, text: null, note: null }
  const note = noteOn(source, figure, portrait, t)
  return { field, label, text: wordFigure(figure, property, t), note }
}

/** A planet's properties in words, by group. A missing value's text is null. */
export function propertySheet(details, t) {
  return GROUPS.map((group) => ({
    group,
    title: t(`properties:groups.${group}`),
    properties: PROPERTIES.filter((property) => property.group === group).map((property) =>
      describeProperty(details, property, t)
    ),
  }))
}
