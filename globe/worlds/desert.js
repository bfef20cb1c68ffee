import { lighten, vary } from '../color.js'
import { scorchOf } from './glowing.js'
import { paintedMaterial } from './painted.js'

const map = /* glsl */ `
const int CRATER_SIZES = 14;

// The height that craters add, the darkness of their floors and the paleness of their debris.
// Each cell of a grid may hold a ball, and the sphere cuts a crater out of it.
vec3 craters(vec3 p, float roughness) {
  vec3 sum = vec3(0.0);
  float frequency = 1.6;
  for (int i = 0; i < CRATER_SIZES; i++) {
    p = OCTAVE_TURN * p;
    vec3 scaled = p * frequency + noiseOrigin;
    vec4 random = cellRandom(floor(scaled) + float(i * 37));
    vec3 offset = fract(scaled) - mix(vec3(0.4), vec3(0.6), random.xyz);
    float depth = dot(offset, p);
    float reach = sqrt(max(0.16 - depth * depth, 1e-6));
    float away = 2.0 * length(offset - depth * p) / reach;
    float presence = step(random.w, cratering + 0.9 / frequency) * (1.0 - smoothstep(1.4, 2.0, away));
    away += 0.05 * roughness;

    float bowl = smoothstep(0.45, 1.0, away) - 1.0;
    float rim = 0.42 * exp(-4.0 * abs(away - 1.0));
    float peak = 0.4 * bell(away * 6.0) * step(frequency, 6.0);
    float freshness = fract(random.x * 17.0);
    float size = reach * 2.6 * pow(frequency, -0.66) * mix(0.5, 1.0, freshness);
    sum += presence * vec3((bowl + rim + peak) * size, -bowl * freshness, rim * freshness * 2.0);
    frequency *= 1.27;
  }
  return sum;
}

// Long crests across the wind, each with a gentle side and a steep one.
float dunes(vec3 p) {
  vec3 wind = normalize(featureRandom(2, 0).xyz - 0.5 + vec3(0.6, 0.0, 0.0));
  float along = dot(p, wind) * 38.0 + 1.6 * noise(p * 2.2 + 3.0) + 0.6 * fractal(p * 12.0, 2, 0.5);
  float phase = fract(along);
  return min(phase / 0.7, (1.0 - phase) / 0.3);
}

vec4 surfaceMap(vec3 p) {
  vec3 bent = p + 0.009 * eddies(p, 1.9);
  float grit = fractal(p * 16.0, 5, 0.66);
  float uplift = fractal(bent * highlandScale, 4, 0.55) + 0.07 * grit + highlandShare;
  float highland = smoothstep(-0.02, 0.3, uplift);
  float mesas = 0.6 * smoothstep(0.02, 0.07, uplift) + 0.4 * smoothstep(0.3, 0.35, uplift);
  float crags = ridges(p * 4.5 + 9.0, 6) * highland;
  float sandSea = 1.0 - smoothstep(-0.3, -0.02, uplift);
  float ripples = glow * dunes(bent) * sandSea * smoothstep(-0.6, 0.3, noise(p * 6.0 + 23.0));
  vec3 impacts = craters(p, grit) * mix(1.0, 0.55, sandSea);
  float stain = fractal(bent * vec3(1.3, 2.2, 1.3) + 41.0, 6, 0.64);

  vec3 color = mix(sand, paleSand, smoothstep(-0.4, 0.7, -stain - 0.5 * uplift));
  color = mix(color, rust, 0.8 * smoothstep(-0.2, 0.3, uplift));
  color = mix(color, darkRock, 0.85 * highland * smoothstep(-0.25, 0.6, stain + 0.2 * grit));
  color = mix(color, paleSand, 0.4 * smoothstep(0.5, 1.0, crags) + 0.3 * min(impacts.z, 1.0));
  color = mix(color, darkRock, 0.35 * min(impacts.y, 1.0));
  color *= 1.0 + 0.05 * grit * (1.0 - 0.6 * sandSea) + 0.06 * ripples;

  float height = 0.5 + 0.07 * mesas + 0.15 * crags + 0.05 * ripples + 0.5 * impacts.x;
  return vec4(color, height + 0.01 * grit);
}`

/** Heat bares and darkens the rock. Air raises dunes, and wears craters away. */
function traits({ base, between, portrait, visual }) {
  const scorch = scorchOf(portrait)
  return {
    sand: vary(base, { brightness: 0.97 - 0.1 * scorch }),
    paleSand: lighten(vary(base, { hue: 6 }), 0.26 - 0.12 * scorch),
    rust: vary(base, { hue: between(-14, -4), brightness: 0.78 - 0.14 * scorch }),
    darkRock: vary(base, {
      hue: between(-16, 4),
      saturation: between(0.2, 0.9),
      brightness: 0.42 - 0.12 * scorch,
    }),
    airColor: lighten(base, 0.35),
    highlandShare: between(-0.16, 0.12) + 0.24 * scorch,
    highlandScale: between(0.7, 1.7),
    cratering: between(0, 0.35) + 0.3 * (1 - visual.glow),
  }
}

export const desert = { map, material: paintedMaterial({ relief: 0.05 }), traits }
