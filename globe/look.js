import { temperatureK } from '../habitability/inputs.js'
import { seededRandom } from '../utils/random.js'
import { fromHex, lighten, starlight, vary } from './color.js'
import { desert } from './worlds/desert.js'
import { gasGiant } from './worlds/gasGiant.js'
import { ice } from './worlds/ice.js'
import { iceGiant } from './worlds/iceGiant.js'
import { lava } from './worlds/lava.js'
import { ocean, temperateRocky } from './worlds/watery.js'

/**
 * A world is a type of planet. `traits` picks one planet's numbers and colours, which its shaders
 * see as uniforms. `map` is the GLSL that is baked, and `material` the GLSL that reads the bake.
 */
const WORLDS = {
  ice,
  'temperate-rocky': temperateRocky,
  desert,
  lava,
  ocean,
  'gas-giant': gasGiant,
  'ice-giant': iceGiant,
}

/** Noise is sampled near the origin, where a phone's floats are precise. */
const NOISE_REACH = 20

const ringTraits = (base, between) => ({
  ringInner: between(1.22, 1.36),
  ringOuter: between(1.85, 2.05),
  ringGapAt: between(0.52, 0.72),
  ringPale: lighten(vary(base, { saturation: 0.7 }), 0.62),
  ringDark: vary(base, { hue: between(-20, 20), saturation: 0.6, brightness: 0.7 }),
})

/** What a look takes from a planet's resolved inputs, beside its Visual record. */
export const climateOf = (inputs) => ({
  starTeffK: inputs.starTeffK,
  temperature: temperatureK(inputs),
})

/** All that is needed to draw one planet. Equal arguments always give an equal look. */
export function describeLook(visual, { starTeffK, temperature }) {
  const random = seededRandom(visual.seed)
  const between = (low, high) => low + (high - low) * random()
  const base = fromHex(visual.baseColor)
  const world = WORLDS[visual.type]
  return {
    world,
    baseColor: base,
    hasRings: visual.rings,
    lean: between(0.14, 0.32),
    restingPitch: visual.rings ? between(0.34, 0.44) : between(0.16, 0.34),
    traits: {
      noiseOrigin: [0, 1, 2].map(() => between(-NOISE_REACH, NOISE_REACH)),
      starlight: starlight(starTeffK),
      glow: visual.glow,
      ...world.traits({ base, between, temperature }),
      ...(visual.rings && ringTraits(base, between)),
    },
  }
}
