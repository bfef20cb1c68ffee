// The layout of assets/spheres.png, which `npm run spheres` draws: a column for each world, and a
// row for each variant. A cell holds a sphere's pattern and shading, to be laid over its colour.
import { hashText } from '../utils/random.js'
import { WORLD_NAMES } from './worldChoice.js'

export const SHEET = { columns: WORLD_NAMES.length, rows: 2, cellPixels: 112 }

export const cellOf = (planetName, world) => ({
  column: WORLD_NAMES.indexOf(world),
  row: (hashText(planetName) >>> 8) % SHEET.rows,
})
