import { LinearMipmapNearestFilter, WebGLCubeRenderTarget, WebGLRenderTarget } from 'three'

import { createPass } from './pass.js'
import { surfaceBakeShader } from './shaders/bake.js'
import { RING_BAKE_SHADER, RING_TEXELS } from './shaders/rings.js'

const FACES = 6

// Texels along a face. The first frame waits for the sketch, and the draft follows within a fade.
const SKETCH_SIZE = 32
const DRAFT_SIZE = 256
const LARGEST_SIZE = 1024
const SIZE_STEP = 128

/** A frame bakes no more than this, so that a weak GPU is never held by one long draw. */
const TEXELS_PER_STRIP = 2 ** 17

/** One level for each read, in place of a blend of two: the step between levels cannot be seen. */
const MIPMAPPED = {
  depthBuffer: false,
  generateMipmaps: true,
  minFilter: LinearMipmapNearestFilter,
}

/** A face spans a quarter turn. It gets about a texel for each pixel, as far as memory allows. */
function faceSizeFor(radiusInPixels) {
  const steps = Math.round((radiusInPixels * Math.PI) / 2 / SIZE_STEP)
  return Math.min(LARGEST_SIZE, Math.max(DRAFT_SIZE, steps * SIZE_STEP))
}

/** Fills a cube map strip by strip, and pauses between strips. */
function* fillCube(renderer, pass, cube) {
  const size = cube.width
  const rows = Math.min(size, Math.floor(TEXELS_PER_STRIP / size))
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
 * expo-gl queues work without limit, and on Android a view cannot close until its queue is empty.
 * It has no fences, and its `finish` is only queued too, but a question waits for its answer.
 */
function waitForGpu(gl) {
  gl.finish()
  gl.getError()
}

/**
 * A planet's surface, baked into ever finer RGBA8 cube maps. The first call of `refine` bakes the
 * whole sketch, and each later one a strip of the next map, which is shown once it is whole.
 */
export function createSurface(renderer, { world, traits }, largestRadiusInPixels) {
  const fragment = surfaceBakeShader(world)
  const pass = createPass(renderer, { fragment, traits, inputs: { face: 0, texelAngle: 0 } })
  const sizes = [...new Set([SKETCH_SIZE, DRAFT_SIZE, faceSizeFor(largestRadiusInPixels)])]
  const cubes = []
  let wholeCount = 0
  let strips = null

  function dropCubesFrom(index) {
    for (const cube of cubes.splice(index)) cube.dispose()
    if (wholeCount < index) return
    wholeCount = index
    strips = null
  }

  return {
    cube: () => cubes[wholeCount - 1],
    isSharp: () => wholeCount === sizes.length,

    refine() {
      cubes[wholeCount] ??= new WebGLCubeRenderTarget(sizes[wholeCount], MIPMAPPED)
      strips ??= fillCube(renderer, pass, cubes[wholeCount])
      if (wholeCount === 0) Array.from(strips)
      else waitForGpu(renderer.getContext())
      if (!strips.next().done) return
      wholeCount++
      strips = null
    },

    /** Frees all that is finer than the draft. `refine` bakes it again. */
    coarsen: () => dropCubesFrom(sizes.indexOf(DRAFT_SIZE) + 1),

    dispose() {
      dropCubesFrom(0)
      pass.dispose()
    },
  }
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
