import { describeVisual } from '../globe/visual.js'
import { scorePlanet } from '../habitability/score.js'
import { resolveInputs } from '../planet/inputs.js'
import { portraitOf } from '../planet/portrait.js'

/**
 * What the app makes of a Planet. The list's columns and the planet's page both come from this.
 * @typedef {{ planet, inputs, portrait, score, visual }} Assessment
 */
export function assessPlanet(planet) {
  const inputs = resolveInputs(planet)
  const portrait = portraitOf(planet, inputs)
  const score = scorePlanet(planet, inputs, portrait)
  const visual = describeVisual(planet.name, inputs, portrait, score.atmosphereScore)
  return { planet, inputs, portrait, score, visual }
}
