import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { clamp } from '@/domain/geometry/vector';
import type { TimeSpan } from '@/domain/history/history.typings';
import { MINUTE } from '@/domain/time';

import { toMillis, toPoints } from '../../lib/ribbonScale';
import { HOLD_MS } from './DayRibbon.const';
import type { RibbonScroll } from './useRibbonScroll';

const STEP = 15 * MINUTE;
/** A finger this near to an end scrolls the ribbon, so that any hour can be reached. */
const EDGE_POINTS = 28;
const EDGE_SPEED = 4;
const FRAME_MS = 16;

interface Finger {
  /** In the ribbon's window. */
  x: number;
  /** How far the ribbon is scrolled. */
  offset: number;
}

/** Press, hold and drag: gives the time under the finger, or null while nothing is held. */
export function useScrub(span: TimeSpan, { width, getOffset, scrollTo }: RibbonScroll) {
  const [finger, setFinger] = useState<Finger | null>(null);
  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }) => setFinger({ x, offset: getOffset() });
    return Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(HOLD_MS)
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(() => setFinger(null));
  }, [getOffset]);

  const direction = finger
    ? Number(finger.x > width - EDGE_POINTS) - Number(finger.x < EDGE_POINTS)
    : 0;
  const end = toPoints(span.to - span.from) - width;
  useEffect(() => {
    if (direction === 0) return;
    const timer = setInterval(() => {
      const offset = clamp(getOffset() + direction * EDGE_SPEED, 0, end);
      scrollTo(offset);
      setFinger((held) => held && { ...held, offset });
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [direction, end, getOffset, scrollTo]);

  const underFinger = finger && span.from + toMillis(finger.offset + clamp(finger.x, 0, width));
  return { gesture, at: underFinger && Math.round(underFinger / STEP) * STEP };
}
