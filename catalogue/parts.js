import { COLUMNS } from './columns.js'

const LISTED = ['name', 'hostName', 'discoveryMethod', 'discoveryYear', 'distanceParsec']

export const FACTORS = ['temperatureScore', 'sizeScore', 'atmosphereScore', 'stellarScore']

/** The catalogue is one table, in name order. It is stored in these parts, by column. */
export const PARTS = {
  list: LISTED,
  results: [...FACTORS, 'total', 'verdict'],
  visuals: ['type', 'baseColor', 'bands', 'rings', 'glow', 'seed'],
  orders: ['byDistance', 'byYear', 'byScore'],
  planets: COLUMNS.map(({ field }) => field).filter((field) => !LISTED.includes(field)),
}

/** What the list needs. The rest is read after the first paint. */
export const FIRST_PARTS = ['list', 'results', 'visuals', 'orders']
export const LATER_PARTS = ['planets']
