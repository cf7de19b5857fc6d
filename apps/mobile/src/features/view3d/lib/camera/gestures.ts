import { Gesture } from 'react-native-gesture-handler';

import type { Stage } from '../stage/stage';

/** How long a flick carries on at the speed it had. */
const FLING_S = 0.1;

/** One finger orbits, and two pan and pinch. They run beside the renderer, on the JS thread. */
export function createCameraGestures(stage: Stage, hasInertia: boolean, slop: number) {
  // Each function in the chain gets its own copy of a plain variable, but shares an object.
  const touch = { hadTwoFingers: false };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(slop)
    .averageTouches(true)
    .onBegin(() => {
      touch.hadTwoFingers = false;
    })
    .onTouchesDown(({ numberOfTouches }) => {
      touch.hadTwoFingers ||= numberOfTouches > 1;
    })
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) => {
      touch.hadTwoFingers ||= numberOfPointers > 1;
      stage.steer((rig) => (touch.hadTwoFingers ? rig.pan({ x, y }) : rig.orbit({ x, y })));
    })
    .onEnd(({ velocityX }) => {
      if (touch.hadTwoFingers || !hasInertia) return;
      stage.steer((rig) => rig.fling(velocityX * FLING_S));
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y, numberOfPointers }) => {
      if (numberOfPointers > 1) stage.steer((rig) => rig.zoom(scaleChange, { x, y }));
    });

  return [pan, pinch];
}
