/** The material of a world whose map holds its colour as it is. */
export const paintedMaterial = ({ relief }) => /* glsl */ `
Material surfaceMaterial(vec4 map, vec3 p) {
  return Material(map.rgb, vec3(0.0), ${relief.toFixed(4)}, 0.0);
}`
