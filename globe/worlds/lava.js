import { vary } from '../color.js'

/** Red is the heat of open lava, green the glow that it casts on the crust, and blue is ash. */
const map = /* glsl */ `
vec4 surfaceMap(vec3 p) {
  vec3 bent = p + 0.022 * eddies(p, 2.3) + 0.006 * eddies(p, 7.0);
  vec3 jagged = bent + 0.0022 * eddies(p, 21.0) + 0.0007 * eddies(p, 60.0);
  float grain = fractal(p * 18.0, 4, 0.68);
  float melt = fractal(bent * 1.3 + 17.0, 5, 0.54) + meltShare;
  float unrest = smoothstep(-0.55, 0.35, melt);

  vec2 slabs = plates(jagged * slabScale);
  vec2 shards = plates(jagged * slabScale * 4.2);
  float riftWidth = max(0.012 + 0.06 * unrest + 0.06 * noise(p * 6.0), 0.008);
  float rifts = exp(-slabs.x / riftWidth) * mix(0.62, 1.0, unrest);
  float nearRift = exp(-slabs.x * 5.5);
  float crazing = exp(-shards.x / 0.075) * min(0.62 * unrest * unrest + 0.36 * nearRift, 0.75);

  float isSea = smoothstep(0.36, 0.43, melt + 0.03 * grain + 0.1 * (shards.y - 0.5));
  float seaHeat = 0.42 + 0.42 * (melt - 0.36) + 0.3 * exp(-shards.x * 9.0) + 0.1 * grain;
  float heat = max(max(rifts, crazing) * (1.0 + 0.2 * grain), seaHeat * isSea);
  float spill = 0.55 * nearRift * (0.35 + unrest) + 0.6 * smoothstep(-0.05, 0.45, melt);

  float crags = ridges(bent * 9.0, 4);
  float crust = smoothstep(0.0, 0.22, slabs.x) * (1.0 - isSea);
  float height = 0.2 + crust * (0.2 + 0.3 * crags + 0.1 * smoothstep(0.0, 0.3, shards.x) + 0.05 * grain);
  float ash = 0.3 + 0.3 * slabs.y * crust + 0.3 * crags + 0.16 * grain;
  return vec4(heat, spill * (1.0 + 0.35 * grain), ash, height);
}`

const material = /* glsl */ `
Material surfaceMaterial(vec4 map, vec3 p) {
  float heat = map.r;
  vec3 emission = toLinear(ember) * (1.7 * heat * heat + 0.085 * map.g * map.g);
  emission += vec3(1.6, 0.62, 0.05) * pow(smoothstep(0.35, 1.0, heat), 2.0);
  vec3 color = mix(basalt, ash, map.b * map.b) * (1.0 - smoothstep(0.1, 0.5, heat));
  return Material(color, emission, 0.022, 0.02);
}`

export const lava = {
  map,
  material,
  traits: ({ base, between }) => ({
    ember: vary(base, { saturation: 1.12 }),
    basalt: vary(base, { saturation: 0.4, brightness: 0.24 }),
    ash: vary(base, { saturation: 0.3, brightness: 0.72 }),
    airColor: vary(base, { hue: 5, brightness: 0.95 }),
    slabScale: between(2.2, 4),
    meltShare: between(-0.1, 0.14),
    limbDarkening: 0,
    haze: 0,
  }),
}
