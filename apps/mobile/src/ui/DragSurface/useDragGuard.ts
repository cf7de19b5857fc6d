import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

/** A finger that has moved this many points is dragging, not tapping. */
export const DRAG_SLOP = 8;

/** A browser sends its click just after the gesture has ended. */
const CLICK_GRACE_MS = 300;

function getGraceEnd() {
  'worklet';
  return Date.now() + CLICK_GRACE_MS;
}

/**
 * Run `guard` beside a surface's own gestures. `isMoving` is then true for a touch that dragged or
 * had a second finger, which must not count as a tap on whatever lay under it.
 */
export function useDragGuard() {
  const movingUntil = useSharedValue(0);
  return useMemo(
    () => ({
      guard: Gesture.Pan()
        .minDistance(DRAG_SLOP)
        .onBegin(() => movingUntil.set(0))
        .onTouchesDown(({ numberOfTouches }) => {
          if (numberOfTouches > 1) movingUntil.set(Infinity);
        })
        .onStart(() => movingUntil.set(Infinity))
        .onFinalize(() => {
          if (movingUntil.get() > 0) movingUntil.set(getGraceEnd());
        }),
      isMoving: () => Date.now() < movingUntil.get(),
    }),
    [movingUntil],
  );
}
