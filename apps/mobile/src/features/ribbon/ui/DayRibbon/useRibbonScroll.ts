import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useStore } from 'zustand';

import { createViewStore } from './viewStore';

const AWAY_POINTS = 72;

/** Keeps the present in the middle as time passes, unless the user has scrolled away from it. */
export function useRibbonScroll(nowX: number) {
  const scroller = useRef<ScrollView>(null);
  const [view] = useState(createViewStore);
  const [isAway, setIsAway] = useState(false);
  const wasAway = useRef(false);
  const width = useStore(view, (state) => state.width);
  const home = Math.max(0, nowX - width / 2);

  const scrollTo = useCallback(
    (offset: number) => {
      view.setState({ offset });
      scroller.current?.scrollTo({ x: offset, animated: false });
    },
    [view],
  );
  const getOffset = useCallback(() => view.getState().offset, [view]);
  const follow = useCallback(() => {
    if (!wasAway.current) scrollTo(home);
  }, [home, scrollTo]);
  useEffect(follow, [follow]);

  return {
    scroller,
    view,
    width,
    isAway,
    getOffset,
    scrollTo,
    scrollHome: () => scrollTo(home),
    /** For the scroll view. It cannot scroll until its content has been measured. */
    handlers: {
      onContentSizeChange: follow,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        view.setState({ width: nativeEvent.layout.width }),
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        if (nativeEvent.layoutMeasurement.width === 0) return;
        const offset = nativeEvent.contentOffset.x;
        view.setState({ offset });
        wasAway.current = Math.abs(offset - home) > AWAY_POINTS;
        setIsAway(wasAway.current);
      },
    },
  };
}

export type RibbonScroll = ReturnType<typeof useRibbonScroll>;
