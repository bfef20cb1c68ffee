import { describeVisual } from '../globe/visual.js'
import { scoreInputs } from '../habitability/score.js'
import { resolveInputs } from '../planet/inputs.js'
import { planetAt } from '../planet/record.js'

/** The Planet, its score and its Visual, worked out from the archive's fields in a row. */
export function detailsAt(table, row) {
  const planet = planetAt(table, row)
  const inputs = resolveInputs(planet)
  const score = scoreInputs(inputs)
  return { planet, score, visual: describeVisual(planet.name, inputs, score.atmosphereScore) }
}
