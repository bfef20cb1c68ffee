/** Up to half a step of an 8-bit channel either way, which hides banding in smooth gradients. */
export const DITHER = /* glsl */ `
float dither() {
  vec2 pixel = mod(gl_FragCoord.xy, 256.0);
  float ramp = fract(dot(pixel, vec2(0.7548777, 0.5698403)));
  return (abs(2.0 * ramp - 1.0) - 0.5) * 0.98 / 255.0;
}`
