import Renderer from 'expo-three/build/Renderer.js'

/**
 * three is given the context through a canvas, and not directly. Before expo-gl 57.0.3, which an
 * Expo Go may still hold, a WebGL2 context is also a `WebGLRenderingContext`, and three refuses
 * to be handed one of those.
 */
const canvasOf = (gl) => ({
  width: gl.drawingBufferWidth,
  height: gl.drawingBufferHeight,
  getContext: () => gl,
  addEventListener() {},
  removeEventListener() {},
})

/** A browser's GLView frees its context through this extension. */
const NEEDED_EXTENSION = 'WEBGL_lose_context'

/**
 * A renderer that clears to transparent, and asks the driver little: each question stops
 * JavaScript until the GPU's thread answers. So three gets none of the extensions that it would
 * switch on and never use, and reads no shader's log. A pass checks its own program.
 */
export function createRenderer(gl) {
  const getExtension = gl.getExtension.bind(gl)
  gl.getExtension = (name) => (name === NEEDED_EXTENSION ? getExtension(name) : null)
  const renderer = new Renderer({ canvas: canvasOf(gl), alpha: true })
  renderer.sortObjects = false
  renderer.debug.checkShaderErrors = false
  return renderer
}
