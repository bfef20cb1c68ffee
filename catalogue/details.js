import { RESULT_FIELDS, VISUAL_FIELDS } from './storage/columnGroups.js'
import { planetAt } from '../planet/record.js'
import { recordAt } from './table.js'

/** The Planet, its stored score and its Visual, from a row of the whole table. */
export function detailsAt(table, row) {
  return {
    planet: planetAt(table, row),
    score: recordAt(table, RESULT_FIELDS, row),
    visual: { planetName: table.name[row], ...recordAt(table, VISUAL_FIELDS, row) },
  }
}
