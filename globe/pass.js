import {
  BufferAttribute,
  BufferGeometry,
  Camera,
  GLSL3,
  Mesh,
  NoBlending,
  RawShaderMaterial,
  Scene,
} from 'three'

const SQUARE = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [1, 1],
  [-1, 1],
]
const PRECISION = ['float', 'int', 'sampler2D', 'samplerCube']
  .map((type) => `precision highp ${type};`)
  .join('\n')

const WHOLE_TARGET = /* glsl */ `
in vec3 position;
out vec2 point;

void main() {
  point = position.xy;
  gl_Position = vec4(position, 1.0);
}`

const declare = ([name, value]) => `uniform ${Array.isArray(value) ? 'vec3' : 'float'} ${name};`

/** Links now, since its questions to the driver would later wait behind whatever is being baked. */
function link(renderer, scene, camera, material) {
  const gl = renderer.getContext()
  renderer.compile(scene, camera)
  const linked = renderer.properties.get(material).currentProgram
  if (!gl.getProgramParameter(linked.program, gl.LINK_STATUS)) {
    const logs = [linked.vertexShader, linked.fragmentShader].map((it) => gl.getShaderInfoLog(it))
    throw new Error([gl.getProgramInfoLog(linked.program), ...logs].join('\n'))
  }
  linked.getUniforms()
}

/**
 * One draw call: a shader run over triangles. `traits` are numbers and colours that stay fixed,
 * and are declared for the shader. `inputs` are the first values of the uniforms that it declares.
 */
export function createPass(renderer, options) {
  const { corners = SQUARE, vertex = WHOLE_TARGET, fragment, traits, inputs = {} } = options
  const values = Object.entries({ ...traits, ...inputs })
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: [PRECISION, vertex].join('\n'),
    fragmentShader: [PRECISION, ...Object.entries(traits).map(declare), fragment].join('\n'),
    uniforms: Object.fromEntries(values.map(([name, value]) => [name, { value }])),
    blending: NoBlending,
    depthTest: false,
    depthWrite: false,
  })
  const geometry = new BufferGeometry()
  const positions = new Float32Array(corners.flatMap(([x, y]) => [x, y, 0]))
  geometry.setAttribute('position', new BufferAttribute(positions, 3))
  const mesh = new Mesh(geometry, material)
  mesh.frustumCulled = false
  const scene = new Scene().add(mesh)
  const camera = new Camera()
  scene.matrixWorldAutoUpdate = camera.matrixWorldAutoUpdate = false
  link(renderer, scene, camera, material)

  return {
    uniforms: material.uniforms,
    draw: () => renderer.render(scene, camera),
    dispose() {
      material.dispose()
      geometry.dispose()
    },
  }
}
