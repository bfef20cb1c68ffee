import { temperatureK } from '../planet/inputs.js'
import { seededRandom } from '../utils/random.js'
import { blend, fromHex, lighten, starlight, vary } from './color.js'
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
  'temperate-rocky': temperateRocky,
  ocean,
  ice,
  desert,
  lava,
  'gas-giant': gasGiant,
  'ice-giant': iceGiant,
}

export const WORLD_TYPES = Object.keys(WORLDS)

/** Noise is sampled near the origin, where a phone's floats are precise. */
const NOISE_REACH = 20

/** The star is to the left. Just under the rings, it casts their shadow where it can be seen. */
const TO_STAR = [-0.76, 0.34, 0.55]
const TO_STAR_UNDER_RINGS = [-0.8, -0.22, 0.56]

const unit = (vector) => vector.map((part) => part / Math.hypot(...vector))

const RING_ICE = fromHex('#e8d8bc')

const ringTraits = (base, between) => ({
  ringInner: between(1.22, 1.36),
  ringOuter: between(1.85, 2.05),
  ringGapAt: between(0.52, 0.72),
  ringPale: lighten(blend(base, RING_ICE, 0.6), 0.3),
  ringDark: vary(base, { hue: between(-20, 20), saturation: 0.8, brightness: 0.68 }),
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
    lean: visual.rings ? between(0.34, 0.48) : between(0.12, 0.3),
    restingPitch: visual.rings ? between(0.36, 0.46) : between(0.16, 0.34),
    traits: {
      noiseOrigin: [0, 1, 2].map(() => between(-NOISE_REACH, NOISE_REACH)),
      starlight: starlight(starTeffK),
      toStar: unit(visual.rings ? TO_STAR_UNDER_RINGS : TO_STAR),
      glow: visual.glow,
      ...world.traits({ base, between, temperature }),
      ...(visual.rings && ringTraits(base, between)),
    },
  }
}
