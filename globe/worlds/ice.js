import { lighten, shareBetween, vary } from '../color.js'
import { paintedMaterial } from './painted.js'

const map = /* glsl */ `
const int RIFTS = 26;

// Long arcs that taper at both ends: their bright cores, and the light scattered round them.
vec2 rifts(vec3 p) {
  vec2 sum = vec2(0.0);
  for (int i = 0; i < RIFTS; i++) {
    vec4 random = featureRandom(3, i);
    vec3 pole = pointAt(TAU * random.x, 1.96 * random.y - 0.98);
    float away = abs(dot(p, pole) - 0.9 * (random.z - 0.5));
    float taper = smoothstep(-0.2, 0.8, dot(p, cross(pole, pole.yzx + 0.3)));
    float width = mix(0.0015, 0.007, random.w * random.w) * taper;
    sum += vec2(stroke(away, width), exp(-away / (width * 6.0 + 1e-4)) * taper);
  }
  return min(sum, 1.2);
}

vec4 surfaceMap(vec3 p) {
  vec3 bent, jagged;
  deform(p, bent, jagged);
  jagged = mix(p, jagged, 0.7);
  vec3 fields = fractals(mat3(p * 13.0, bent * 1.5 + 11.0, p * 1.7 + 29.0), ivec3(5, 4, 2), vec3(0.7, 0.58, 0.5));
  float grain = fields.x;
  float depth = fields.y;
  float shattered = smoothstep(-0.1, 0.55, fields.z);

  vec4 pieces = nestedPlates(jagged * sheetScale, 3.7);
  vec2 sheets = pieces.xy;
  vec2 floes = pieces.zw;
  vec2 rift = rifts(jagged);
  float sheetCracks = stroke(sheets.x / sheetScale, 0.0044 + 0.002 * depth) * (0.75 + 0.4 * grain);
  float floeCracks = stroke(floes.x / (sheetScale * 3.7), 0.0018) * shattered * (0.65 + 0.3 * grain);
  float cracks = clamp(max(rift.x, max(sheetCracks * 0.8, floeCracks)), 0.0, 1.0);

  float clarity = 0.5 + 0.45 * depth + 0.26 * (sheets.y - 0.5) + 0.3 * (floes.y - 0.5) * shattered;
  vec3 color = mix(deepIce, blueIce, smoothstep(0.05, 0.85, clarity + 0.07 * grain));
  color = mix(color, litIce, min(0.55 * rift.y + 0.42 * exp(-sheets.x * 11.0) + 0.16 * shattered * exp(-floes.x * 7.0), 0.85));
  float chill = 0.4 * depth + 0.07 * grain + 0.3 * (floes.y - 0.5) + pow(p.y * p.y, 2.5);
  float frost = smoothstep(0.0, 0.9, chill + frostiness);
  color = mix(color, mix(litIce, snow, frost), 0.9 * frost);
  color = mix(color, snow * 1.1, cracks);

  float height = 0.35 + 0.16 * cracks + 0.1 * rift.y + 0.07 * grain * (0.35 + frost);
  return vec4(color, height + 0.1 * floes.y * shattered * smoothstep(0.0, 0.12, floes.x));
}`

export const ice = {
  map,
  material: paintedMaterial({ relief: 0.016 }),
  traits: ({ base, between, portrait }) => ({
    deepIce: vary(base, { hue: 5, saturation: 1.1, brightness: 0.48 }),
    blueIce: vary(base, { brightness: 0.8 }),
    litIce: lighten(vary(base, { hue: -13, brightness: 1.18 }), 0.24),
    snow: lighten(vary(base, { hue: -20, brightness: 1.25 }), 0.68),
    airColor: lighten(vary(base, { hue: -14, brightness: 1.15 }), 0.3),
    sheetScale: between(1.6, 4),
    frostiness: between(-0.14, 0.06) + 0.2 * shareBetween(portrait.temperatureK, 200, 50),
  }),
}
