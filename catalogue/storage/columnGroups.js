import { COLUMNS } from '../../planet/columns.js'

export const FACTORS = ['temperatureScore', 'sizeScore', 'atmosphereScore', 'stellarScore']
export const RESULT_FIELDS = [...FACTORS, 'total', 'verdict']
export const VISUAL_FIELDS = ['type', 'baseColor', 'bands', 'rings', 'glow', 'seed']

const LISTED = [
  'name',
  'hostName',
  'discoveryMethod',
  'discoveryYear',
  'distanceParsec',
  'total',
  'verdict',
  'type',
  'baseColor',
]
const unlisted = (fields) => fields.filter((field) => !LISTED.includes(field))

/** The catalogue is one table, in name order. It is stored in these parts, by column. */
export const PARTS = {
  list: LISTED,
  index: ['searchKey', 'byDistance', 'byYear', 'byScore'],
  planets: unlisted(COLUMNS.map(({ field }) => field)),
  results: unlisted(RESULT_FIELDS),
  visuals: unlisted(VISUAL_FIELDS),
}

/** What the list needs. The rest is read after the first paint. */
export const FIRST_PARTS = ['list', 'index']
export const LATER_PARTS = Object.keys(PARTS).filter((part) => !FIRST_PARTS.includes(part))
