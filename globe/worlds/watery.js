import { blend, fromHex, lighten, vary } from '../color.js'

/** Red is elevation, with the coast at a half. Green is dryness, and blue is cloud. */
const map = /* glsl */ `
const int STORMS = 7;

float cloudCover(vec3 p) {
  vec3 wound = p;
  float storm = 0.0;
  float calm = 1.0;
  float eye = 1.0;
  for (int i = 0; i < STORMS; i++) {
    vec4 random = featureRandom(1, i);
    float hemisphere = i % 2 == 0 ? 1.0 : -1.0;
    vec3 centre = pointAt(TAU * (float(i) + 0.6 * random.x) / float(STORMS) - 0.7,
      hemisphere * mix(0.2, 0.65, random.y));
    float away = distance(p, centre) / mix(0.16, 0.3, random.z);
    float strength = storminess * mix(0.7, 1.0, random.w);
    wound = turnAbout(wound, centre, hemisphere * strength * -3.6 * exp(-1.5 * away));
    vec3 east = normalize(cross(vec3(0.0, 1.0, 0.0), centre));
    vec2 local = vec2(dot(p, east), hemisphere * dot(p, cross(centre, east)));
    float arms = sin(2.0 * atan(local.y, local.x + 1e-6) + 6.0 * log(away + 0.12) + TAU * random.y);
    storm += strength * strength * (1.1 * bell(away * 2.6) + 0.6 * arms * bell(away * 0.85));
    calm *= 1.0 - 0.7 * min(strength, 1.0) * bell(away);
    eye *= mix(1.0, smoothstep(0.02, 0.09, away), smoothstep(0.6, 0.8, strength));
  }
  wound += 0.02 * eddies(wound, 2.1);
  wound += 0.004 * eddies(wound, 6.0);

  float fronts = fractal(wound * vec3(1.4, 3.0, 1.4) + 31.0, 4, 0.62);
  float puffs = fractal(mix(p, wound, 0.22) * 21.0, 4, 0.72);
  float belts = 0.11 * cos(p.y * 8.5);
  float density = calm * (fronts + belts + cloudiness) + 0.9 * storm;
  float veil = 0.2 * smoothstep(-0.45, 0.4, density + 0.15 * puffs);
  float thickness = max(density + 0.3 * puffs, 0.0);
  return eye * mix(veil, 1.0, 1.0 - exp(-thickness * (0.9 + 1.2 * thickness)));
}

vec4 surfaceMap(vec3 p) {
  vec3 bent = p + 0.012 * eddies(p, 1.7);
  float continents = fractal(bent * landScale, 3, 0.5) - seaLevel;
  float coasts = fractal(p * 7.5 + 7.0, 6, 0.58);
  float elevation = continents + 0.15 * coasts;

  float ranges = smoothstep(-0.15, 0.45, noise(bent * 2.6 + 13.0)) * smoothstep(0.0, 0.22, elevation);
  float mountains = ridges(p * 9.0, 5) * mix(0.14, 1.0, ranges) * smoothstep(0.0, 0.06, elevation);

  float tradeWinds = bell((abs(p.y) - 0.38) / 0.2);
  float dryness = 0.34 + 0.17 * fractal(p * 1.9 + 53.0, 8, 0.66) + 0.2 * tradeWinds;
  dryness += 0.22 * clamp(elevation, 0.0, 0.6);
  return vec4(0.5 + 0.5 * elevation / (abs(elevation) + 0.2), dryness, cloudCover(p), mountains);
}`

/** Coasts and ice edges are cut here, for each pixel, so that they stay crisp at any zoom. */
const material = /* glsl */ `
Material surfaceMaterial(vec4 map, vec3 p) {
  float elevation = map.r * 2.0 - 1.0;
  float shoreBlur = fwidth(elevation) * 0.7 + 0.004;
  float isLand = smoothstep(-shoreBlur, shoreBlur, elevation);

  vec3 sea = mix(deepWater, openWater, smoothstep(-0.9, -0.3, elevation));
  sea = mix(sea, shallowWater, pow(smoothstep(-0.42, 0.05, elevation), 2.5));

  float dryness = map.g + aridity;
  vec3 land = mix(forest, grass, smoothstep(0.22, 0.48, dryness));
  land = mix(land, sand, smoothstep(0.46, 0.66, dryness));
  land = mix(land, sand * vec3(0.92, 0.76, 0.64), smoothstep(0.66, 0.85, dryness));
  land = mix(land, sand, 0.5 * (1.0 - smoothstep(0.0, 0.07, elevation)));
  land = mix(land, rock, 0.85 * smoothstep(0.22, 0.6, map.a));

  float cold = abs(p.y) + 0.42 * (0.4 - map.g) + 0.06 * isLand + 0.22 * map.a - iceLine;
  land = mix(land, rock, 0.7 * smoothstep(-0.2, 0.0, cold));
  float frostBlur = fwidth(cold) + mix(0.003, 0.025, isLand);
  float isIce = max(smoothstep(-frostBlur, frostBlur, cold), smoothstep(0.72, 0.9, map.a));
  vec3 snow = mix(vec3(0.72, 0.83, 0.92), vec3(0.93, 0.95, 0.97), smoothstep(0.0, 0.08, cold));

  vec3 color = mix(mix(sea, land, isLand), snow, isIce);
  return Material(color, vec3(0.0), 0.013, (1.0 - isLand) * (1.0 - isIce) * (0.5 + map.g));
}`

const SAND = fromHex('#c0a87c')
const ROCK = fromHex('#7a6a56')
const SEA = fromHex('#1c64ac')
const LAGOON = fromHex('#38b5b4')
const JUNGLE = fromHex('#4f9448')
const AIR = fromHex('#74b4ff')

const watery = (traits) => ({ map, material, hasClouds: true, traits })

const shared = (water, plants, between) => ({
  deepWater: vary(water, { hue: 14, brightness: 0.55 }),
  openWater: vary(water, { hue: 4, brightness: 0.74 }),
  shallowWater: blend(water, LAGOON, 0.6),
  forest: vary(plants, { hue: -4, saturation: 0.9, brightness: 0.5 }),
  grass: vary(plants, { hue: -24, saturation: 0.85, brightness: 0.8 }),
  sand: vary(SAND, { hue: between(-12, 6) }),
  rock: ROCK,
  airColor: blend(AIR, lighten(water, 0.4), 0.25),
  limbDarkening: 0,
  haze: 0,
})

/** The caps shrink, and the deserts grow, from the cold end of the temperate range to the warm. */
const warmth = (temperature) => ((temperature ?? 260) - 200) / 120

export const temperateRocky = watery(({ base, between, temperature }) => ({
  ...shared(vary(SEA, { hue: between(-12, 6) }), base, between),
  landScale: between(0.8, 1.3),
  seaLevel: between(-0.04, 0.1),
  aridity: between(-0.1, -0.02) + 0.1 * warmth(temperature),
  iceLine: 0.83 + 0.14 * warmth(temperature),
  cloudiness: between(-0.16, -0.04),
  storminess: between(0.45, 0.7),
}))

export const ocean = watery(({ base, between, temperature }) => ({
  ...shared(base, JUNGLE, between),
  landScale: between(1.8, 2.8),
  seaLevel: between(0.7, 0.82),
  aridity: -0.1,
  iceLine: 0.97 + 0.2 * warmth(temperature),
  cloudiness: between(-0.1, 0.04),
  storminess: between(1, 1.2),
}))
