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

/** A renderer that clears to transparent, and throws when the driver refuses a shader. */
export function createRenderer(gl) {
  const renderer = new Renderer({ canvas: canvasOf(gl), alpha: true })
  renderer.sortObjects = false
  renderer.debug.onShaderError = (_, program, vertex, fragment) => {
    const logs = [vertex, fragment].map((shader) => gl.getShaderInfoLog(shader))
    throw new Error([gl.getProgramInfoLog(program), ...logs].join('\n'))
  }
  return renderer
}
