import { NOISE } from './noise.js'

export const RING_TEXELS = 1024

/** The rings from their inner edge to their outer: colour, and opacity in alpha. */
export const RING_BAKE_SHADER = /* glsl */ `
in vec2 point;
out vec4 texel;
const float texelAngle = 0.0;
${NOISE}

float gap(float across, float at, float halfWidth) {
  return smoothstep(halfWidth * 0.7, halfWidth * 1.2, abs(across - at));
}

void main() {
  float across = point.x * 0.5 + 0.5;
  float ringlets = fractal(vec3(across * 7.0, 0.0, 0.0), 6, 0.74);
  float dust = fractal(vec3(0.0, across * 3.0, 5.0), 5, 0.7);
  vec4 random = featureRandom(0, 0);

  float sheerUntil = 0.14 + 0.14 * random.x;
  float opacity = mix(0.3, 0.86, smoothstep(sheerUntil, sheerUntil + 0.05, across));
  opacity *= across > ringGapAt ? 0.8 : 1.0;
  opacity = clamp(opacity + 0.2 * ringlets, 0.05, 0.97);
  opacity *= mix(0.06, 1.0, gap(across, ringGapAt, 0.022 + 0.016 * random.y));
  opacity *= gap(across, 0.86 + 0.07 * random.z, 0.006) * gap(across, sheerUntil * 0.7, 0.005);
  opacity *= smoothstep(0.01, 0.07, across) * (1.0 - smoothstep(0.965, 0.98, across));

  float paleness = clamp(0.2 * ringIce + 0.55 * opacity + 0.42 * dust, 0.0, 1.0);
  texel = vec4(mix(ringDark, ringPale, paleness), opacity);
}`

/** The rings as a frame sees them: a plane through the equator. All is in view space. */
export const RINGS = /* glsl */ `
uniform sampler2D ringProfile;

// The blur is the width, in planet radii, to average over.
vec4 ringAt(float radius, float blur) {
  float width = ringOuter - ringInner;
  float level = log2(blur / width * ${RING_TEXELS}.0);
  float across = (radius - ringInner) / width;
  vec4 ring = textureLod(ringProfile, vec2(across, 0.5), level);
  return vec4(ring.rgb, ring.a * smoothstep(0.0, 0.02, min(across, 1.0 - across)));
}

vec3 hitRingPlane(vec3 from, vec3 direction) {
  vec3 axis = planetToView[1];
  float approach = dot(direction, axis);
  return from - direction * dot(from, axis) / (abs(approach) < 1e-3 ? 1e-3 : approach);
}

// The share of starlight that reaches a point of the surface through the rings.
float lightThroughRings(vec3 normal) {
  vec3 hit = hitRingPlane(normal, toStar);
  float blur = 0.008 + pixelSize / max(abs(dot(toStar, planetToView[1])), 0.02);
  float clearness = 1.0 - ringAt(length(hit), blur).a * step(0.0, dot(hit - normal, toStar));
  return mix(0.035, 1.0, clearness * clearness);
}

// Lays the rings over the planet where they are nearer, and under it where they are not.
vec4 withRings(vec4 planet) {
  vec3 axis = planetToView[1];
  vec3 hit = hitRingPlane(vec3(point, 0.0), TO_EYE);
  float radius = length(hit);
  float blur = max(fwidth(radius) * 0.8, 1e-4);
  if (radius < ringInner || radius > ringOuter) return planet;

  vec4 ring = ringAt(radius, blur);
  float towardStar = dot(hit, toStar);
  float offShadowAxis = length(hit - towardStar * toStar);
  float light = towardStar > 0.0 ? 1.0 : smoothstep(0.975, 1.02, offShadowAxis);
  float litFace = smoothstep(-0.06, 0.06, dot(axis, toStar) * sign(axis.z));
  light *= mix(1.15 - 0.2 * ring.a, 1.0, litFace);

  float opacity = ring.a * smoothstep(0.0, 0.03, abs(axis.z));
  vec3 color = toScreen(toLinear(ring.rgb * starlight) * (light * 1.35 + NIGHT_LIGHT * 2.0));
  vec4 layer = vec4(color, 1.0) * opacity;
  return hit.z > 0.0 ? layer + planet * (1.0 - layer.a) : planet + layer * (1.0 - planet.a);
}`

export const NO_RINGS = /* glsl */ `
float lightThroughRings(vec3 normal) { return 1.0; }
vec4 withRings(vec4 planet) { return planet; }`
