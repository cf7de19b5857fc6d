import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS } from '@/theme';

import { DRAG_SLOP } from '../DragSurface';

const CLOSING_DRAG = 80;
const ENTRY_SLIDE = 48;

/** Slides a sheet in, and closes it once its header is dragged far enough down. */
export function useSheetDrag(onClose: () => void, isEnabled: boolean) {
  const offset = useSharedValue(isEnabled ? ENTRY_SLIDE : 0);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_MS })), [offset]);

  const drag = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetY(DRAG_SLOP)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: MOTION_MS }));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { drag, slide };
}
