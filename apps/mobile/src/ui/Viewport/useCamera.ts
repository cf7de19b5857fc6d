import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Bounds } from '@/domain/geometry/geometry.typings';
import type { Point } from '@/domain/plan/plan.schema';
import { MOTION_MS } from '@/theme';

import { fitCamera, getShownPart, getWindow, holds, moveCamera, type Camera } from './camera';
import type { Size } from '../Size';
import type { ViewportProps } from './Viewport.typings';

const WHEEL_REST_MS = 120;
const NO_SHIFT = { x: 0, y: 0 };

export type CameraRig = ReturnType<typeof useCamera>;

/** The camera moves on the UI thread. React only knows where it last came to rest. */
export function useCamera(props: ViewportProps & { size: Size }) {
  const { extent, focus, insetTop = 0, insetBottom = 0, insetSides = 0, onMoved } = props;
  const { width, height } = props.size;
  const limits = useMemo(() => {
    const clear = {
      x: insetSides,
      y: insetTop,
      width: Math.max(width - 2 * insetSides, width / 4),
      height: Math.max(height - insetTop - insetBottom, height / 4),
    };
    return { extent, clear, minScale: fitCamera(extent, clear).scale * 0.7 };
  }, [extent, width, height, insetTop, insetBottom, insetSides]);

  const [rest, setRest] = useState(() => fitCamera(focus, limits.clear));
  const camera = useSharedValue(rest);
  const isGliding = useSharedValue(false);
  const window = useMemo(
    () => getWindow(rest, { width, height }, extent),
    [rest, width, height, extent],
  );

  // In slices, so that laying out a large plan does not hold up the next gesture.
  const restAt = useCallback((next: Camera) => startTransition(() => setRest(next)), []);
  const settle = useCallback(() => restAt(camera.get()), [camera, restAt]);
  const settleMove = useCallback(() => {
    settle();
    onMoved?.();
  }, [settle, onMoved]);

  function fit(bounds: Bounds) {
    const target = fitCamera(bounds, limits.clear);
    const from = camera.get();
    if (from.x === target.x && from.y === target.y && from.scale === target.scale) return;
    // Laying out at once shows the result sooner, unless it would cut off what is in view.
    const size = { width, height };
    if (holds(getWindow(target, size, extent), getShownPart(from, size, extent))) {
      scheduleOnRN(restAt, target);
    }
    isGliding.set(true);
    camera.set(
      withTiming({ ...target }, { duration: MOTION_MS }, (hasArrived) => {
        if (!hasArrived) return;
        isGliding.set(false);
        scheduleOnRN(restAt, target);
      }),
    );
  }
  const fitFocus = useEffectEvent(() => fit(focus));
  useEffect(() => fitFocus(), [focus, width, height, insetTop, insetBottom, insetSides]);

  useAnimatedReaction(
    () => isGliding.get() || holds(window, getShownPart(camera.get(), { width, height }, extent)),
    (isDrawn, wasDrawn) => {
      if (!isDrawn && wasDrawn !== false) scheduleOnRN(settle);
    },
  );

  const wheelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const zoomAt = useCallback(
    (about: Point, factor: number) => {
      isGliding.set(false);
      camera.set(moveCamera(camera.get(), { shift: NO_SHIFT, factor, about }, limits));
      clearTimeout(wheelTimer.current);
      wheelTimer.current = setTimeout(settleMove, WHEEL_REST_MS);
    },
    [camera, isGliding, limits, settleMove],
  );

  return { camera, isGliding, limits, scale: rest.scale, window, fit, zoomAt, settleMove };
}
