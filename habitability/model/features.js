import { SUN_TEFF_K } from '../../planet/solarSystem.js'
import { COOLEST_FITTED_K, HOTTEST_FITTED_K } from '../../planet/zone.js'

/**
 * How each value reaches the network. It is held between `lowest` and `highest`, the range that
 * training covers, and measured from `typical` in steps of `step`, on a log scale where `isLog`.
 * A missing value stands at `typical` and raises the flag `<name>Missing`.
 */
const linear = (lowest, typical, highest, step) => ({
  lowest,
  typical,
  highest,
  step,
  isLog: false,
})
const logarithmic = (...range) => ({ ...linear(...range), isLog: true })
const FACTOR = linear(0, 0.5, 1, 0.5)

export const SCALES = {
  starlight: logarithmic(0.001, 0.7, 1000, 0.5),
  starTeffK: linear(COOLEST_FITTED_K, SUN_TEFF_K, HOTTEST_FITTED_K, 2000),
  eqTempK: logarithmic(50, 250, 1500, 0.25),
  radius: logarithmic(0.1, 1.2, 20, 0.3),
  temperatureScore: FACTOR,
  sizeScore: FACTOR,
  atmosphereScore: FACTOR,
  stellarScore: FACTOR,
}

export const FEATURE_NAMES = Object.keys(SCALES).flatMap((name) => [name, `${name}Missing`])

function writerOf(name) {
  const { lowest, typical, highest, step, isLog } = SCALES[name]
  const slot = FEATURE_NAMES.indexOf(name)
  return (features, value) => {
    const known = value ?? typical
    const held = known < lowest ? lowest : known > highest ? highest : known
    features[slot] = (isLog ? Math.log(held / typical) : held - typical) / step
    features[slot + 1] = value === null ? 1 : 0
  }
}

const write = Object.fromEntries(Object.keys(SCALES).map((name) => [name, writerOf(name)]))

/** Fills `features` in the order of FEATURE_NAMES. It runs for every planet, so it has no loop. */
export function writeFeatures(features, inputs, factors) {
  write.starlight(features, inputs.starlight)
  write.starTeffK(features, inputs.starTeffK)
  write.eqTempK(features, inputs.eqTempK)
  write.radius(features, inputs.radius)
  write.temperatureScore(features, factors.temperatureScore)
  write.sizeScore(features, factors.sizeScore)
  write.atmosphereScore(features, factors.atmosphereScore)
  write.stellarScore(features, factors.stellarScore)
  return features
}
