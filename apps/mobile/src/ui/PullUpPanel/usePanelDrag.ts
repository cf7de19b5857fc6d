import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS } from '@/theme';

import { DRAG_SLOP } from '../DragSurface';
import type { PullUpPanelProps } from './PullUpPanel.typings';

/** How far a drag has to be heading to leave the height it started from. */
const DECISIVE_DRAG = 80;
const FLING_SECONDS = 0.15;
const MOTION = { duration: MOTION_MS };

export function usePanelDrag(props: PullUpPanelProps) {
  const { lowHeight, highHeight, isRaised, onRaisedChange, onClose } = props;
  const travel = Math.max(1, highHeight - lowHeight);
  /** 0 is low and 1 is raised. Below 0 it is being pushed off the screen. */
  const lift = useSharedValue(Number(isRaised));
  const isDragged = useSharedValue(false);
  useEffect(() => lift.set(withTiming(Number(isRaised), MOTION)), [lift, isRaised]);

  const lowest = onClose ? -lowHeight / travel : 0;
  const makeDrag = () =>
    Gesture.Pan()
      // Sideways drags belong to the sliders and the ribbon inside.
      .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .onBegin(() => isDragged.set(false))
      .onStart(() => isDragged.set(true))
      .onChange(({ changeY }) =>
        lift.set(Math.min(1, Math.max(lowest, lift.get() - changeY / travel))),
      )
      .onEnd(({ velocityY }) => {
        const heading = lift.get() * travel - velocityY * FLING_SECONDS;
        const endsRaised = heading > (isRaised ? travel - DECISIVE_DRAG : DECISIVE_DRAG);
        lift.set(withTiming(Number(endsRaised), MOTION));
        if (onClose && !isRaised && heading < -DECISIVE_DRAG) scheduleOnRN(onClose);
        else scheduleOnRN(onRaisedChange, endsRaised);
      });

  return {
    sizing: useAnimatedStyle(() => ({ height: lowHeight + lift.get() * travel })),
    gripDrag: makeDrag(),
    bodyDrag: makeDrag().enabled(!isRaised),
    /** A mouse's drag ends in a click, which must not count. */
    wasDragged() {
      const was = isDragged.get();
      isDragged.set(false);
      return was;
    },
  };
}
