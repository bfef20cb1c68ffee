import { KELVIN } from '../../planet/thresholds.js'
import { lighten, vary } from '../color.js'
import { glowingMaterial, glowTraits } from './glowing.js'

/** A blank globe. Its grain and its lines of latitude and longitude are there to show it turn. */
const map = /* glsl */ `
const float LINE_SPACING = TAU / 12.0;

float toNearestLine(float angle) {
  return abs(fract(angle / LINE_SPACING + 0.5) - 0.5) * LINE_SPACING;
}

vec4 surfaceMap(vec3 p) {
  float toMeridian = toNearestLine(atan(p.x, p.z + 1e-6)) * length(p.xz);
  float toParallel = toNearestLine(asin(clamp(p.y, -1.0, 1.0)));
  float line = stroke(min(toMeridian, toParallel), 0.003) * (1.0 - smoothstep(0.96, 0.995, abs(p.y)));
  float grain = fractal(p * 3.0, 8, 0.9);
  float mottle = fractal(p * 1.2 + 9.0, 4, 0.5);
  vec3 color = clay * (1.0 + 0.008 * grain + 0.015 * mottle);
  return vec4(mix(color, ink, 0.5 * line), 0.45 - 0.2 * line);
}`

export const featureless = {
  map,
  material: glowingMaterial({ relief: 0 }),
  traits: ({ base, portrait }) => ({
    // At most the faintest glow, which says that it is hot and nothing more.
    ...glowTraits({ ...portrait, temperatureK: KELVIN.molten }),
    clay: vary(base, { brightness: 0.86 }),
    ink: lighten(base, 0.55),
    airColor: lighten(base, 0.3),
    limbDarkening: 0.3,
    haze: 0.15,
  }),
}
