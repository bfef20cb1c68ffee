import { temperatureK } from './inputs.js'
import { radiusMark } from './marks.js'
import { bodyOf } from './portrait/body.js'
import { climateOf } from './portrait/climate.js'
import { kindOf } from './portrait/kind.js'
import { starOf } from './portrait/star.js'
import { KELVIN } from './thresholds.js'
import { shareAcrossZone } from './zone.js'

function firmnessOf(planet, { radius, starlight }) {
  const { radiusEarth, insolationEarth } = planet
  const isRadiusFirm = radius === null || (radiusEarth !== null && radiusMark(planet) === null)
  return isRadiusFirm && starlight === insolationEarth ? 'measured' : 'estimated'
}

/**
 * What a planet is, decided once. The caption, the globe, the list, the insights and the sheet all
 * read this.
 *
 * @typedef {object} Portrait
 * @property {string} kind Its name in astronomy, worded by `portrait:kinds.<kind>`.
 * @property {'pulsar' | 'whiteDwarf' | 'hotSubdwarf' | 'brownDwarf' | 'redDwarf' | 'orangeDwarf' |
 *   'sunLike' | 'hot' | 'subgiant' | 'giant' | 'unknown'} star
 * @property {'rocky' | 'rockyOrWatery' | 'subNeptune' | 'neptuneLike' | 'giant' | 'unknown'} body
 *   Unknown too where the mass and the radius cannot both be right.
 * @property {'iron' | 'rock' | 'light' | 'dense' | 'puffy' | 'doubtful' | null} makeUp
 *   What a measured density adds to the size.
 * @property {'molten' | 'scorched' | 'tooWarm' | 'warmEdge' | 'temperate' | 'coldEdge' | 'frozen' |
 *   'glowing' | 'unknown'} climate Unknown too where the temperature and the starlight disagree.
 * @property {'measured' | 'estimated' | 'conflicting'} firmness Of its radius and its starlight.
 * @property {boolean} isWarmthDoubtful Whether the temperature and the starlight disagree.
 * @property {boolean} isInZone Whether the climate is temperate, or at either edge of the zone.
 * @property {?number} acrossZone In the zone: from 0 at its warm edge to 1 at its cold one.
 * @property {boolean} isUltraHot
 * @property {?number} temperatureK Listed, or from starlight. For a glowing planet, only listed.
 */
export function portraitOf(planet, inputs) {
  const { body, makeUp } = bodyOf(planet, inputs)
  const climate = climateOf(planet, inputs, body)
  const isWarmthDoubtful = climate === 'conflicting'
  const isInZone = climate === 'temperate' || climate === 'warmEdge' || climate === 'coldEdge'
  const kelvin = climate === 'glowing' ? inputs.eqTempK : temperatureK(inputs)
  const portrait = {
    kind: null,
    star: starOf(planet, inputs),
    body,
    makeUp,
    climate: isWarmthDoubtful ? 'unknown' : climate,
    firmness:
      isWarmthDoubtful || makeUp === 'doubtful' ? 'conflicting' : firmnessOf(planet, inputs),
    isWarmthDoubtful,
    isInZone,
    acrossZone: isInZone ? shareAcrossZone(inputs.starlight, inputs.starTeffK) : null,
    isUltraHot: climate === 'molten' && kelvin > KELVIN.ultraHot,
    temperatureK: kelvin,
  }
  portrait.kind = kindOf(planet, inputs, portrait)
  return portrait
}

export const hasGround = ({ body }) => body === 'rocky' || body === 'rockyOrWatery'

/** What is left of a star that has shed its outer layers. */
export const hasDeadStar = ({ star }) =>
  star === 'pulsar' || star === 'whiteDwarf' || star === 'hotSubdwarf'

export const mayHaveOpenWater = (portrait) => portrait.isInZone && hasGround(portrait)

const SIZE_FIELDS = ['radiusEarth', 'massEarth', 'density']
const WARMTH_FIELDS = ['eqTempK', 'insolationEarth']

/** Whether one of the archive's fields is among those that cannot all be right. */
export const isFieldDoubtful = ({ makeUp, isWarmthDoubtful }, field) =>
  (makeUp === 'doubtful' && SIZE_FIELDS.includes(field)) ||
  (isWarmthDoubtful && WARMTH_FIELDS.includes(field))
