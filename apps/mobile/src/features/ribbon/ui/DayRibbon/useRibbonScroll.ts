import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

const AWAY_POINTS = 72;

/** Keeps the present in the middle as time passes, unless the user has scrolled away from it. */
export function useRibbonScroll(nowX: number) {
  const scroller = useRef<ScrollView>(null);
  const position = useRef({ offset: 0, isAway: false });
  const [width, setWidth] = useState(0);
  const [isAway, setIsAway] = useState(false);
  const home = Math.max(0, nowX - width / 2);

  const scrollTo = useCallback((x: number) => {
    position.current.offset = x;
    scroller.current?.scrollTo({ x, animated: false });
  }, []);
  const getOffset = useCallback(() => position.current.offset, []);
  const follow = useCallback(() => {
    if (!position.current.isAway) scrollTo(home);
  }, [home, scrollTo]);
  useEffect(follow, [follow]);

  return {
    scroller,
    width,
    isAway,
    getOffset,
    scrollTo,
    scrollHome: () => scrollTo(home),
    /** For the scroll view. It cannot scroll until its content has been measured. */
    handlers: {
      onContentSizeChange: follow,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width),
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        if (nativeEvent.layoutMeasurement.width === 0) return;
        const offset = nativeEvent.contentOffset.x;
        position.current = { offset, isAway: Math.abs(offset - home) > AWAY_POINTS };
        setIsAway(position.current.isAway);
      },
    },
  };
}

export type RibbonScroll = ReturnType<typeof useRibbonScroll>;
