import { formatSignificant } from '../../utils/format.js'
import { ECCENTRIC_ABOVE, escapeSpeed, RADIUS_RANGE } from '../factors.js'
import { wordAge, wordAmount, wordKelvin, wordTemperature } from './quantities.js'

function temperatureReading({ inputs, light, isScoredByTemperature }, t) {
  if (isScoredByTemperature) {
    const temperature = wordTemperature(inputs.eqTempK, t)
    return t('habitability:readings.temperature', { temperature })
  }
  return t('habitability:readings.light', { amount: wordAmount(light, t) })
}

const sizeReading = ({ radius }, t) =>
  t('habitability:readings.width', { amount: wordAmount(radius, t) })

function atmosphereReading({ inputs, radius, mass }, t) {
  if (inputs.radius > RADIUS_RANGE.ceiling) return t('habitability:readings.deepGas')
  const qualifier = radius.qualifier || mass.qualifier ? 'estimated' : null
  const amount = wordAmount({ value: escapeSpeed(inputs), qualifier }, t)
  if ((inputs.eccentricity ?? 0) <= ECCENTRIC_ABOVE) {
    return t('habitability:readings.escape', { amount })
  }
  const eccentricity = formatSignificant(inputs.eccentricity, 2)
  return t('habitability:readings.escapeAndOrbit', { amount, eccentricity })
}

function starReading({ inputs: { starTeffK, starAgeGyr } }, t) {
  const temperature = wordKelvin(starTeffK, t)
  if (starAgeGyr === null) return t('habitability:readings.star', { temperature })
  return t('habitability:readings.starAndAge', { temperature, age: wordAge(starAgeGyr, t) })
}

/** For each factor, a function that words the value behind its bar. The factor must be known. */
export const READING_OF = {
  temperature: temperatureReading,
  size: sizeReading,
  atmosphere: atmosphereReading,
  star: starReading,
}

/** A line for each estimate that a score rests on. */
export function wordEstimates({ inputs, light, radius, mass }, t) {
  // Above this radius the atmosphere factor is zero whatever the mass.
  const doesMassCount = inputs.radius <= RADIUS_RANGE.ceiling
  return [
    light?.qualifier && (inputs.isStarlightFromTemperature ? 'lightByTemperature' : 'lightByOrbit'),
    radius?.qualifier && (radius.qualifier === 'estimated' ? 'radius' : 'radiusLimit'),
    doesMassCount && mass?.qualifier && (mass.qualifier === 'estimated' ? 'mass' : 'minimumMass'),
  ]
    .filter(Boolean)
    .map((estimate) => t(`habitability:estimates.${estimate}`))
}
