import { hasGround, mayHaveOpenWater } from '../planet/portrait.js'

/** Every picture that a planet can have, in the order of the list's sheet of spheres. */
export const WORLD_NAMES = [
  'continents',
  'ocean',
  'icySeas',
  'ice',
  'overcast',
  'desert',
  'lava',
  'featureless',
  'haze',
  'glowingHaze',
  'neptune',
  'glowingNeptune',
  'giant',
  'glowingGiant',
  'smoulderingGiant',
]

/** Whether a planet is hot enough to give off light, from its star's heat or its own. */
export const isIncandescent = ({ climate }) => climate === 'molten' || climate === 'glowing'

/** Where the type says ice or lava and the climate does not, neither is drawn. */
function groundOf({ type, glow, seed }, portrait) {
  const { body, makeUp, climate } = portrait
  if (climate === 'frozen' && type !== 'lava') return 'ice'
  if (mayHaveOpenWater(portrait)) {
    if (type === 'ice' || climate === 'coldEdge') return 'icySeas'
    if (type === 'desert') return 'overcast'
    return type === 'ocean' ? 'ocean' : 'continents'
  }
  if (climate === 'unknown' || type === 'ice') return 'featureless'
  if (makeUp === 'light') return climate === 'molten' ? 'glowingHaze' : 'haze'
  if (type === 'lava') return climate === 'molten' ? 'lava' : 'featureless'
  // Bare rock or thick cloud: nobody knows which, so the name decides where air could stay.
  const isClouded = climate === 'tooWarm' && glow > 0 && (body !== 'rocky' || seed % 2 === 0)
  return isClouded ? 'overcast' : 'desert'
}

/** Which of WORLD_NAMES pictures a planet, from its Visual record and its portrait. */
export function worldOf(visual, portrait) {
  const { body, climate } = portrait
  if (visual.bands) {
    if (climate === 'glowing') return 'smoulderingGiant'
    return climate === 'molten' ? 'glowingGiant' : 'giant'
  }
  if (hasGround(portrait)) return groundOf(visual, portrait)
  if (body === 'unknown') return 'featureless'
  if (body === 'neptuneLike') return climate === 'molten' ? 'glowingNeptune' : 'neptune'
  return climate === 'molten' ? 'glowingHaze' : 'haze'
}
