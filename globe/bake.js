import { LinearMipmapLinearFilter, WebGLCubeRenderTarget, WebGLRenderTarget } from 'three'

import { createPass } from './pass.js'
import { surfaceBakeShader } from './shaders/bake.js'
import { RING_BAKE_SHADER, RING_TEXELS } from './shaders/rings.js'

const FACES = 6
const PREVIEW_SIZE = 160
const LARGEST_SIZE = 1024
const SIZE_STEP = 128

/** A frame bakes no more than this, so that a weak GPU is never held by one long draw. */
const TEXELS_PER_STEP = 2 ** 17

const MIPMAPPED = { depthBuffer: false, generateMipmaps: true, minFilter: LinearMipmapLinearFilter }

/** A face spans a quarter turn. It gets about a texel for each pixel, as far as memory allows. */
function faceSizeFor(radiusInPixels) {
  const steps = Math.round((radiusInPixels * Math.PI) / 2 / SIZE_STEP)
  return Math.min(LARGEST_SIZE, Math.max(2, steps) * SIZE_STEP)
}

/** Fills a cube map strip by strip, and pauses between strips. */
function* fillCube(renderer, pass, cube) {
  const size = cube.width
  const rows = Math.min(size, Math.floor(TEXELS_PER_STEP / size))
  // three reserves room for mipmaps only if they are on now, and rebuilds them after every draw.
  renderer.initRenderTarget(cube)
  cube.scissorTest = true
  for (let face = 0; face < FACES; face++) {
    for (let row = 0; row < size; row += rows) {
      const isLast = face === FACES - 1 && row + rows >= size
      cube.texture.generateMipmaps = isLast
      cube.scissor.set(0, row, size, rows)
      pass.uniforms.face.value = face
      pass.uniforms.texelAngle.value = Math.PI / 2 / size
      renderer.setRenderTarget(cube, face)
      pass.draw()
      renderer.setRenderTarget(null)
      if (!isLast) yield
    }
  }
}

/**
 * Bakes a planet's surface into an RGBA8 cube map. A coarse one is ready at once, and each call of
 * `refine` adds a strip to the sharp one, which takes its place when it is whole.
 */
export function bakeSurface(renderer, { world, traits }, largestRadiusInPixels) {
  const fragment = surfaceBakeShader(world)
  const pass = createPass(renderer, { fragment, traits, inputs: { face: 0, texelAngle: 0 } })
  const preview = new WebGLCubeRenderTarget(PREVIEW_SIZE, MIPMAPPED)
  const sharp = new WebGLCubeRenderTarget(faceSizeFor(largestRadiusInPixels), MIPMAPPED)
  Array.from(fillCube(renderer, pass, preview))
  const strips = fillCube(renderer, pass, sharp)

  const surface = {
    cube: preview,
    isSharp: false,
    refine() {
      if (!strips.next().done) return
      surface.cube = sharp
      surface.isSharp = true
    },
    dispose() {
      for (const resource of [pass, preview, sharp]) resource.dispose()
    },
  }
  return surface
}

/** Bakes the rings' colour and opacity, from the inner edge to the outer, into one row. */
export function bakeRings(renderer, { traits }) {
  const pass = createPass(renderer, { fragment: RING_BAKE_SHADER, traits })
  const profile = new WebGLRenderTarget(RING_TEXELS, 1, MIPMAPPED)
  renderer.setRenderTarget(profile)
  pass.draw()
  renderer.setRenderTarget(null)
  pass.dispose()
  return profile
}
