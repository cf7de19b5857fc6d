import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/plan/plan.schema';

import { moveCamera } from './camera';
import type { CameraRig } from './useCamera';

const PAN_SLOP = 8;
/** A browser sends its click just after the gesture has ended. */
const CLICK_GRACE_MS = 300;

function getGraceEnd() {
  'worklet';
  return Date.now() + CLICK_GRACE_MS;
}

export function useCameraGestures({ camera, isGliding, limits, settleMove }: CameraRig) {
  const isPanLocked = useSharedValue(false);
  const movingUntil = useSharedValue(0);

  const moves = useMemo(() => {
    const move = (shift: Point, factor: number, about: Point) => {
      'worklet';
      isGliding.set(false);
      camera.set(moveCamera(camera.get(), { shift, factor, about }, limits));
    };
    const markMoving = () => {
      'worklet';
      movingUntil.set(Infinity);
    };
    const pan = Gesture.Pan()
      .minDistance(PAN_SLOP)
      .averageTouches(true)
      .onBegin(() => movingUntil.set(0))
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) markMoving();
      })
      .onStart(markMoving)
      .onChange(({ changeX, changeY, numberOfPointers, x, y }) => {
        if (numberOfPointers > 1 || !isPanLocked.get())
          move({ x: changeX, y: changeY }, 1, { x, y });
      })
      .onEnd(() => scheduleOnRN(settleMove))
      .onFinalize(() => {
        if (movingUntil.get() > 0) movingUntil.set(getGraceEnd());
      });
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        if (numberOfPointers > 1) move({ x: 0, y: 0 }, scaleChange, { x: focalX, y: focalY });
      })
      .onEnd(() => scheduleOnRN(settleMove));
    return Gesture.Simultaneous(pan, pinch);
  }, [camera, isGliding, isPanLocked, limits, movingUntil, settleMove]);

  const isMoving = useCallback(() => Date.now() < movingUntil.get(), [movingUntil]);
  return { moves, isMoving, lockPan: (isLocked: boolean) => isPanLocked.set(isLocked) };
}
