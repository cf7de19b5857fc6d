import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/plan/plan.schema';

import { DRAG_SLOP, useDragGuard } from '../DragSurface';
import { moveCamera } from './camera';
import type { CameraRig } from './useCamera';

export function useCameraGestures({ camera, isGliding, limits, settleMove }: CameraRig) {
  const isPanLocked = useSharedValue(false);
  const { guard, isMoving } = useDragGuard();

  const moves = useMemo(() => {
    const move = (shift: Point, factor: number, about: Point) => {
      'worklet';
      isGliding.set(false);
      camera.set(moveCamera(camera.get(), { shift, factor, about }, limits));
    };
    const pan = Gesture.Pan()
      .minDistance(DRAG_SLOP)
      .averageTouches(true)
      .onChange(({ changeX, changeY, numberOfPointers, x, y }) => {
        if (numberOfPointers > 1 || !isPanLocked.get())
          move({ x: changeX, y: changeY }, 1, { x, y });
      })
      .onEnd(() => scheduleOnRN(settleMove));
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        if (numberOfPointers > 1) move({ x: 0, y: 0 }, scaleChange, { x: focalX, y: focalY });
      })
      .onEnd(() => scheduleOnRN(settleMove));
    return Gesture.Simultaneous(guard, pan, pinch);
  }, [camera, guard, isGliding, isPanLocked, limits, settleMove]);

  return { moves, isMoving, lockPan: (isLocked: boolean) => isPanLocked.set(isLocked) };
}
