import { Gesture } from 'react-native-gesture-handler'

/** Points sideways that make a turn. Android's scroll view takes a finger after 8 up or down. */
const TURN_SLOP = 6

/**
 * Points up or down that rule a turn out. Phones test this first, and a flick's first move is
 * long, so a limit as tight as the other would refuse a flick that is only a little aslant.
 */
const SCROLL_SLOP = 20

function createDrag(motion, radius, isInScrollView) {
  const toAngle = (distance) => distance / (radius * motion.pose.zoom)
  const drag = Gesture.Pan()
    .withTestId('globe-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(motion.hold)
    .onChange(({ changeX, changeY }) => motion.turnBy(toAngle(changeX), toAngle(changeY)))
    .onFinalize(({ velocityX, velocityY }, didTurn) => {
      if (didTurn) motion.release(toAngle(velocityX), toAngle(velocityY))
      else motion.release(0, 0)
    })
  return isInScrollView
    ? drag.activeOffsetX([-TURN_SLOP, TURN_SLOP]).failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    : drag.minDistance(1)
}

function createPinch(motion, onPinchEnd) {
  // Babel gives each gesture callback its own copy of a variable, so they share an object.
  const pinch = { zoomPerScale: 1 }
  return Gesture.Pinch()
    .withTestId('globe-pinch')
    .runOnJS(true)
    .onStart(({ scale }) => {
      pinch.zoomPerScale = motion.pose.zoom / scale
    })
    .onUpdate(({ scale }) => motion.pinchTo(pinch.zoomPerScale * scale))
    .onEnd(() => onPinchEnd?.())
}

/** Keeps two fingers from the scroll view, which on Android takes them before a pinch can start. */
const createTwoFingerClaim = () =>
  Gesture.Pan().withTestId('globe-two-fingers').runOnJS(true).minPointers(2).minDistance(0)

/** One finger turns the globe, whose radius is in points, and two zoom it. */
export const createGlobeGesture = ({ motion, radius, isInScrollView, onPinchEnd }) =>
  Gesture.Simultaneous(
    createDrag(motion, radius, isInScrollView),
    createPinch(motion, onPinchEnd),
    createTwoFingerClaim()
  )
