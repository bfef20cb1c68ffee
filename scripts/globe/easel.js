// Runs in a browser page, and draws the app's scene on a bare canvas.
import { describeLook } from '../../globe/look.js'
import { createMotion } from '../../globe/motion.js'
import { createScene } from '../../globe/scene.js'
import { frameShader } from '../../globe/shaders/frame.js'
import { NOISE } from '../../globe/shaders/noise.js'

/** The surface shader in place of the bake. It runs once a pixel, however often it is read. */
const unbakedReader = (world) => /* glsl */ `
${NOISE}
${world.map}
vec4 computedMap;
bool isComputed = false;

vec4 readMap(vec3 p, float footprint) {
  if (!isComputed) computedMap = surfaceMap(p);
  isComputed = true;
  return computedMap;
}`

function withScene({ visual, climate }, { width, height, pose, isBaked = true, ...options }, work) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  const gl = canvas.getContext('webgl2', { antialias: false })
  gl.endFrameEXP = () => {}
  const look = describeLook(visual, climate)
  if (!isBaked) options.fragment = frameShader(look, unbakedReader(look.world))
  const view = { ...createMotion(look.restingPitch).pose, ...pose }
  const pixel = new Uint8Array(4)
  let scene = null

  /** Reading a pixel back waits for the GPU. */
  function drawAndWait() {
    scene ??= createScene(gl, look, options)
    scene.draw(view)
    gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, pixel)
  }
  function sharpen() {
    do drawAndWait()
    while (!scene.isSharp())
  }

  try {
    return work({ canvas, drawAndWait, sharpen })
  } finally {
    scene?.dispose()
    gl.getExtension('WEBGL_lose_context').loseContext()
  }
}

/** A planet's picture, as a PNG data URL. */
export const paint = (subject, options) =>
  withScene(subject, options, ({ canvas, sharpen }) => {
    sharpen()
    return canvas.toDataURL()
  })

function milliseconds(work) {
  const start = performance.now()
  work()
  return performance.now() - start
}

/** Times the first frame, the rest of the bake, and then each of some frames. */
export const time = (subject, { frames, ...options }) =>
  withScene(subject, options, ({ drawAndWait, sharpen }) => ({
    firstFrame: milliseconds(drawAndWait),
    bake: options.isBaked ? milliseconds(sharpen) : null,
    frames: Array.from({ length: frames }, () => milliseconds(drawAndWait)),
  }))
