const isListed = (...values) => values.some((value) => value !== null)

function sizeGap({ planet, inputs }) {
  if (inputs.hasSize) return null
  return isListed(planet.radiusEarth, planet.massEarth) ? 'sizeLimit' : 'size'
}

function warmthGap({ planet, inputs }) {
  if (inputs.hasWarmth) return null
  if (inputs.starlight !== null) return 'warmthWorkedOut'
  return isListed(planet.eqTempK) ? 'warmthLimit' : 'warmth'
}

function starGap({ planet, inputs }) {
  if (inputs.starTeffK !== null) return null
  return isListed(planet.starTeffK) ? 'starLimit' : 'star'
}

/** Why a planet has no score: which key inputs are missing, only limits, or only worked out. */
export function wordGaps(details, t) {
  const gaps = [sizeGap, warmthGap, starGap].map((gapOf) => gapOf(details)).filter(Boolean)
  const [first, second, third] = gaps.map((gap) => t(`insights:gaps.${gap}`))
  return t(`insights:gaps.${third ? 'three' : 'two'}`, { first, second, third })
}
