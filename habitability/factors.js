/** 1 from `low` to `high`, falling linearly to 0 at `floor` and at `ceiling`. */
function plateau(value, floor, low, high, ceiling) {
  if (value <= floor || value >= ceiling) return 0
  if (value < low) return (value - floor) / (low - floor)
  return value > high ? (ceiling - value) / (ceiling - high) : 1
}

function temperatureFactor({ insolation, eqTempK }) {
  if (insolation !== null) return plateau(insolation, 0.1, 0.35, 1.75, 3)
  return eqTempK === null ? null : plateau(eqTempK, 150, 200, 320, 400)
}

function sizeFactor({ radius }) {
  return radius === null ? null : plateau(radius, 0.3, 0.5, 1.6, 2.5)
}

function atmosphereFactor({ radius, mass, eccentricity }) {
  if (radius === null) return null
  if (radius > 2.5) return 0
  if (mass === null) return null
  const hold = plateau(Math.sqrt(mass / radius), 0.3, 0.7, 2, 4)
  return eccentricity !== null && eccentricity > 0.3 ? (hold * (1 - eccentricity)) / 0.7 : hold
}

function stellarFactor({ starTeffK, starAgeGyr }) {
  if (starTeffK === null) return null
  const steadiness =
    starTeffK < 3900
      ? 0.4 + (0.6 * Math.max(0, starTeffK - 2600)) / 1300
      : plateau(starTeffK, 0, 3900, 6500, 10000)
  return starAgeGyr !== null && starAgeGyr < 1 ? Math.max(0, steadiness - 0.2) : steadiness
}

/** The four factors, each from 0 to 1, or null where it cannot be computed. */
export function computeFactors(inputs) {
  return {
    temperatureScore: temperatureFactor(inputs),
    sizeScore: sizeFactor(inputs),
    atmosphereScore: atmosphereFactor(inputs),
    stellarScore: stellarFactor(inputs),
  }
}
