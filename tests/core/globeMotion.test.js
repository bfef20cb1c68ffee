import * as fc from 'fast-check'
import { Euler, Vector3 } from 'three'

import { frameGlobe } from '../../globe/framing.js'
import { describeLook } from '../../globe/look.js'
import { createMotion, MAX_ZOOM, MIN_ZOOM } from '../../globe/motion.js'
import { specimenOf } from '../../scripts/globe/specimens.js'
import { holds } from '../support/property.js'

const RESTING_PITCH = 0.3
const number = (min, max) => fc.double({ min, max, noNaN: true })

function run(motion, seconds, framesPerSecond = 60) {
  const { yaw } = motion.pose
  for (let i = 0; i < seconds * framesPerSecond; i++) motion.advance(1 / framesPerSecond)
  return motion.pose.yaw - yaw
}

function flung(speed) {
  const motion = createMotion(RESTING_PITCH)
  motion.hold()
  motion.release(speed, 0)
  return motion
}

test('spins slowly when idle, and stands still under a finger', () => {
  const motion = createMotion(RESTING_PITCH)
  const idleTurn = run(motion, 1)
  expect(idleTurn).toBeGreaterThan(0.02)
  expect(idleTurn).toBeLessThan(0.2)

  motion.hold()
  expect(run(motion, 1)).toBe(0)
})

test('coasts the way it was flung, and slows to the idle spin', () => {
  const motion = flung(-3)
  const [first, second] = [run(motion, 0.5), run(motion, 0.5)]
  expect(first).toBeLessThan(second)
  expect(second).toBeLessThan(0)

  run(motion, 6)
  expect(run(motion, 1)).toBeCloseTo(run(createMotion(0), 1), 4)
})

test('coasts as far at 30 frames a second as at 120', () =>
  holds(
    fc.property(number(-50, 50), (speed) => {
      expect(run(flung(speed), 2, 30)).toBeCloseTo(run(flung(speed), 2, 120), 9)
    }),
    50
  ))

test('with reduced motion, moves only with the finger and jumps to a new zoom', () => {
  const motion = flung(3)
  motion.setReduced(true)
  motion.turnBy(0.5, 0.1)
  motion.easeZoomTo(1.5)

  expect(motion.advance(1 / 60)).toBe(false)
  expect(motion.pose).toEqual({ yaw: 0.5, pitch: RESTING_PITCH + 0.1, zoom: 1.5, cloudDrift: 0 })
})

test('eases to a zoom, and recentres by the shorter way round', () => {
  const motion = createMotion(RESTING_PITCH)
  motion.turnBy(4 * Math.PI - 1, 0.5)
  motion.easeZoomTo(2)
  run(motion, 0.1)
  expect(motion.pose.zoom).toBeGreaterThan(1.2)
  expect(motion.pose.zoom).toBeLessThan(1.9)

  motion.recentre()
  expect(run(motion, 1)).toBeCloseTo(1, 0)
  expect(motion.pose.zoom).toBeCloseTo(1, 3)
  expect(motion.pose.pitch).toBeCloseTo(RESTING_PITCH, 3)
})

test('keeps zoom and pitch within their limits, whatever is done in whatever order', () => {
  const action = fc.oneof(
    fc.tuple(fc.constantFrom('turnBy', 'release'), number(-99, 99), number(-99, 99)),
    fc.tuple(fc.constantFrom('pinchTo', 'easeZoomTo'), number(0, 50)),
    fc.tuple(fc.constant('advance'), number(0, 0.1)),
    fc.tuple(fc.constantFrom('hold', 'recentre', 'setReduced'), fc.boolean())
  )
  holds(
    fc.property(fc.array(action, { maxLength: 30, size: 'max' }), (actions) => {
      const motion = createMotion(RESTING_PITCH)
      motion.limitPitch(0.9)
      return actions.every(([name, ...args]) => {
        motion[name](...args)
        const zooms = [motion.pose.zoom, motion.settledZoom()]
        const isInRange = (zoom) => zoom >= MIN_ZOOM && zoom <= MAX_ZOOM
        return zooms.every(isInRange) && Math.abs(motion.pose.pitch) <= 0.9
      })
    })
  )
})

test('rings fit any view, or an upright one once zoomed out, at rest and at the steepest pitch', () => {
  const size = fc.integer({ min: 100, max: 1400 })
  holds(
    fc.property(fc.nat(), size, size, (seed, width, height) => {
      const look = describeLook(specimenOf('giant', { visual: { seed, rings: true } }))
      const { radius, maxPitch } = frameGlobe(look, width, height)
      expect(maxPitch).toBeGreaterThan(look.restingPitch - 1e-6)

      return [look.restingPitch, maxPitch, -maxPitch].every((pitch) =>
        Array.from({ length: 60 }, (_, step) =>
          new Vector3(radius * look.traits.ringOuter, 0, 0).applyEuler(
            new Euler(pitch, step / 9, -look.lean, 'XZY')
          )
        ).every(
          ({ x, y }) =>
            Math.abs(x) * (height > width ? MIN_ZOOM : 1) < width / 2 && Math.abs(y) < height / 2
        )
      )
    })
  )
})
