import { blend, lighten, towardViolet, vary } from '../color.js'
import { glowingMaterial, glowTraits, scorchOf } from './glowing.js'

const map = /* glsl */ `
vec4 surfaceMap(vec3 p) {
  vec3 spot = pointAt(spotLongitude, spotLatitude);
  float fromSpot = length((p - spot) * vec3(1.0, 1.8, 1.0)) / spotSize;
  vec3 source = turnAbout(p, spot, 2.2 * bell(fromSpot * 0.8));
  source += unrest * 0.0038 * turbulentFlow(source, 2.5, 3);

  mat3 stretched = mat3(source * vec3(0.2, 2.4, 0.2), source * vec3(2.0, 26.0, 2.0) + 7.0, source * vec3(6.0, 48.0, 6.0) + 61.0);
  vec3 fields = fractals(stretched, ivec3(4), vec3(0.55, 0.6, 0.62));
  float bands = fields.x;
  float threads = fields.y;
  float fibres = fields.z;
  float tone = 0.52 + banding * bands + 0.05 * unrest * threads;
  vec3 color = mix(deepAir, midAir, smoothstep(0.0, 0.55, tone));
  color = mix(color, highHaze, smoothstep(0.45, 1.15, tone));
  color = mix(color, highHaze, hood * smoothstep(0.55, 0.95, abs(source.y) + 0.08 * bands));
  float darkSpot = 1.0 - smoothstep(0.45, 1.1, fromSpot + 0.2 * threads);
  color = mix(color, deepAir * 0.82, 0.7 * darkSpot);

  float lanes = fractal(source * vec3(1.1, 6.0, 1.1) + 37.0, 2, 0.5) + streakiness;
  lanes += 0.5 * bell((fromSpot - 1.35) * 2.5) * smoothstep(0.0, 0.08, spot.y - p.y);
  float cirrus = smoothstep(0.1, 0.95, lanes) * smoothstep(-1.0, 1.0, fibres) * (1.0 - p.y * p.y);
  return vec4(mix(color, cirrusColor, 0.85 * cirrus), tone + 0.4 * cirrus - 0.35 * darkSpot);
}`

const METHANE_ICE = [0.95, 0.98, 1]

/** Calm, with white cirrus, when it is cold. Heat stirs it, and stains the cirrus. */
function traits({ base, between, portrait }) {
  const scorch = scorchOf(portrait)
  const toDeeper = towardViolet(base)
  return {
    ...glowTraits(portrait),
    deepAir: vary(base, {
      hue: toDeeper * between(4, 20),
      saturation: 1.5,
      brightness: 0.62 - 0.1 * scorch,
    }),
    midAir: vary(base, { saturation: 1.15, brightness: 0.84 }),
    highHaze: lighten(vary(base, { hue: toDeeper * between(-10, 0) }), 0.22),
    cirrusColor: blend(METHANE_ICE, lighten(vary(base, { hue: 20 }), 0.45), scorch),
    airColor: lighten(base, 0.2),
    unrest: 1 + 1.6 * scorch,
    banding: between(0.2, 0.4) + 0.1 * scorch,
    hood: between(0.1, 0.8),
    streakiness: between(-0.08, 0.14),
    spotLongitude: between(-1, 0.6),
    spotLatitude: between(-0.35, 0.5),
    spotSize: between(0.08, 0.22),
    limbDarkening: 0.7,
    haze: 0.6,
  }
}

export const neptune = { map, material: glowingMaterial({ relief: 0 }), traits }
