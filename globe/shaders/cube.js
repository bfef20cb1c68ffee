/**
 * A plain cube map spends most of its texels near the corners. These two functions, each the
 * other's inverse, spread them almost evenly over the sphere.
 */
export const CUBE = /* glsl */ `
const float CUBE_BULGE = 0.273;

vec3 sphereToCube(vec3 p) {
  vec3 size = abs(p);
  vec3 onCube = p / max(size.x, max(size.y, size.z));
  return onCube * (1.0 + CUBE_BULGE - CUBE_BULGE * abs(onCube));
}

vec3 cubeToSphere(vec3 onCube) {
  const float STRETCH = 1.0 + CUBE_BULGE;
  return normalize(onCube / (STRETCH + sqrt(STRETCH * STRETCH - 4.0 * CUBE_BULGE * abs(onCube))));
}`
