import { Euler, Matrix3, Matrix4, Vector2 } from 'three'

import { bakeRings, createSurface } from './bake.js'
import { frameGlobe, GLOW_REACH } from './framing.js'
import { MAX_ZOOM } from './motion.js'
import { createPass } from './pass.js'
import { createRenderer } from './renderer.js'
import { FRAME_CORNERS, FRAME_VERTEX_SHADER, frameShader } from './shaders/frame.js'

/** The share of the view's half height over which a zoomed globe fades, in place of being cut. */
const EDGE_FADE = 0.06
const EDGE_FADE_PER_ZOOM = 0.3

/** Draws a planet into a context, in one call a frame. The benchmark passes its own shader. */
export function createScene(gl, look, fragment = frameShader(look)) {
  const { drawingBufferWidth: width, drawingBufferHeight: height } = gl
  const { radius } = frameGlobe(look, width, height)
  const renderer = createRenderer(gl)
  const surface = createSurface(renderer, look, radius * MAX_ZOOM)
  const pass = createPass(renderer, {
    corners: FRAME_CORNERS,
    vertex: FRAME_VERTEX_SHADER,
    fragment,
    traits: look.traits,
    inputs: {
      sphereReach: look.traits.glow > 0 ? GLOW_REACH : 1,
      ringReach: look.hasRings ? look.traits.ringOuter : 0,
      ringProfile: null,
      surfaceCube: null,
      texelAngle: 0,
      halfView: new Vector2(),
      pixelSize: 0,
      edgeFade: 0,
      planetToView: new Matrix3(),
      cloudTurn: new Vector2(),
    },
  })
  const { uniforms } = pass
  const rings = look.hasRings ? bakeRings(renderer, look) : null
  uniforms.ringProfile.value = rings?.texture ?? null
  const angles = new Euler(0, 0, 0, 'XZY')
  const rotation = new Matrix4()

  function place({ yaw, pitch, zoom, cloudDrift }) {
    const pixelSize = 1 / (radius * zoom)
    rotation.makeRotationFromEuler(angles.set(pitch, yaw, -look.lean))
    uniforms.planetToView.value.setFromMatrix4(rotation)
    uniforms.cloudTurn.value.set(Math.cos(cloudDrift), Math.sin(cloudDrift))
    uniforms.halfView.value.set((width / 2) * pixelSize, (height / 2) * pixelSize)
    uniforms.pixelSize.value = pixelSize
    uniforms.edgeFade.value = EDGE_FADE + EDGE_FADE_PER_ZOOM * Math.max(0, zoom - 1)
  }

  function show(pose) {
    const cube = surface.cube()
    uniforms.surfaceCube.value = cube.texture
    uniforms.texelAngle.value = Math.PI / 2 / cube.width
    place(pose)
    pass.draw()
    gl.endFrameEXP()
  }

  return {
    isSharp: surface.isSharp,

    draw(pose) {
      if (!surface.isSharp()) surface.refine()
      show(pose)
    },

    /** Frees the sharp map until the next `draw`. A phone deletes nothing until a frame ends. */
    coarsen(pose) {
      surface.coarsen()
      show(pose)
    },

    dispose() {
      for (const resource of [pass, surface, rings, renderer]) resource?.dispose()
    },
  }
}
