import { Gesture } from 'react-native-gesture-handler';

import type { Stage } from '../stage/stage';

export const TAP_SLOP = 8;
/** How long a flick carries on at the speed it had. */
const FLING_S = 0.1;
/** A browser sends its click just after the gesture has ended. */
const CLICK_GRACE_MS = 300;

/** One finger orbits, and two pan and pinch. They run beside the renderer, on the JS thread. */
export function createCameraGestures(stage: Stage, hasInertia: boolean) {
  let movingUntil = 0;
  let hadTwoFingers = false;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(() => {
      movingUntil = 0;
      hadTwoFingers = false;
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches < 2) return;
      hadTwoFingers = true;
      movingUntil = Infinity;
    })
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) => {
      movingUntil = Infinity;
      hadTwoFingers ||= numberOfPointers > 1;
      stage.steer((rig) => (hadTwoFingers ? rig.pan({ x, y }) : rig.orbit({ x, y })));
    })
    .onEnd(({ velocityX }) => {
      if (hadTwoFingers || !hasInertia) return;
      stage.steer((rig) => rig.fling(velocityX * FLING_S));
    })
    .onFinalize(() => {
      if (movingUntil > 0) movingUntil = Date.now() + CLICK_GRACE_MS;
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y, numberOfPointers }) => {
      if (numberOfPointers > 1) stage.steer((rig) => rig.zoom(scaleChange, { x, y }));
    });

  return {
    moves: Gesture.Simultaneous(pan, pinch),
    /** True if the touch now ending moved the camera, and so must not count as a tap. */
    isMoving: () => Date.now() < movingUntil,
  };
}
