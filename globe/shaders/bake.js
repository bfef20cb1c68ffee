import { CUBE } from './cube.js'
import { DITHER } from './dither.js'
import { NOISE } from './noise.js'

/** Runs a world's `surfaceMap` over one face of the cube map. Alpha always holds the relief. */
export const surfaceBakeShader = (world) => /* glsl */ `
uniform int face;
uniform float texelAngle;
in vec2 point;
out vec4 texel;
${NOISE}
${CUBE}
${DITHER}
${world.map}

// The faces in OpenGL's order: +x, -x, +y, -y, +z, -z.
vec3 pointOnCube() {
  float side = face % 2 == 0 ? 1.0 : -1.0;
  if (face < 2) return vec3(side, -point.y, -side * point.x);
  if (face < 4) return vec3(point.x, side, side * point.y);
  return vec3(side * point.x, -point.y, side);
}

void main() {
  texel = surfaceMap(cubeToSphere(pointOnCube())) + dither();
}`
