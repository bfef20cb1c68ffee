import { markFromMassAndRadius } from '../../planet/marks.js'
import {
  withMarkInWords,
  wordAge,
  wordAmount,
  wordKelvin,
  wordTemperature,
} from '../../planet/wording.js'
import { formatSignificant } from '../../utils/format.js'
import { ECCENTRIC_ABOVE, escapeSpeed, RADIUS_RANGE } from '../factors.js'

function temperatureReading({ inputs, figures }, t) {
  if (inputs.insolation === null) {
    const temperature = wordTemperature(inputs.eqTempK, t)
    return t('habitability:readings.temperature', { temperature })
  }
  return t('habitability:readings.light', { amount: wordAmount(figures.starlight, t) })
}

const sizeReading = ({ figures: { radius, mass } }, t) =>
  t(`habitability:readings.${radius ? 'width' : 'mass'}`, { amount: wordAmount(radius ?? mass, t) })

function atmosphereReading({ inputs, figures: { radius, mass } }, t) {
  if (inputs.radius > RADIUS_RANGE.ceiling) return t('habitability:readings.deepGas')
  const isMeasured = radius && mass && markFromMassAndRadius(mass.mark, radius.mark) === null
  const amount = wordAmount({ value: escapeSpeed(inputs), mark: isMeasured ? null : 'estimate' }, t)
  if ((inputs.eccentricity ?? 0) <= ECCENTRIC_ABOVE) {
    return t('habitability:readings.escape', { amount })
  }
  const eccentricity = formatSignificant(inputs.eccentricity, 2)
  return t('habitability:readings.escapeAndOrbit', { amount, eccentricity })
}

function starReading({ inputs, figures: { starAge } }, t) {
  const temperature = wordKelvin(inputs.starTeffK, t)
  if (starAge === null) return t('habitability:readings.star', { temperature })
  const age = withMarkInWords(wordAge(starAge.value, t), starAge.mark, t)
  return t('habitability:readings.starAndAge', { temperature, age })
}

/** For each factor, a function that words the value behind its bar. The factor must be known. */
export const READING_OF = {
  temperature: temperatureReading,
  size: sizeReading,
  atmosphere: atmosphereReading,
  star: starReading,
}

/** A line for each estimate that a score rests on. */
export function wordEstimates({ inputs, figures: { starlight, radius, mass } }, t) {
  // Above this radius the atmosphere factor is zero whatever the mass.
  const doesMassCount = inputs.radius <= RADIUS_RANGE.ceiling
  return [
    starlight?.mark && (inputs.isStarlightFromTemperature ? 'lightByTemperature' : 'lightByOrbit'),
    radius?.mark && (radius.mark === 'estimate' ? 'radius' : 'radiusLimit'),
    doesMassCount && mass?.mark && (mass.mark === 'minimum' ? 'minimumMass' : 'mass'),
  ]
    .filter(Boolean)
    .map((estimate) => t(`habitability:estimates.${estimate}`))
}
