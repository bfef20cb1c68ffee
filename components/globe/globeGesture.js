import { Gesture } from 'react-native-gesture-handler'

/** How far, in points, a finger moves before it is clear whether it turns or scrolls. */
const SLOP = 8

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
    ? drag.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP])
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

/** One finger turns the globe, whose radius is in points, and two zoom it. */
export const createGlobeGesture = ({ motion, radius, isInScrollView, onPinchEnd }) =>
  Gesture.Simultaneous(createDrag(motion, radius, isInScrollView), createPinch(motion, onPinchEnd))
