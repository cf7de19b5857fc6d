import { useCallback, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  /** In points. */
  width: number;
  /** In points. */
  height: number;
}

/**
 * A view's size, and the props that measure it. It is read as the view mounts, so that what
 * depends on it is in the first frame. A hidden view keeps the size it last had.
 */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  const keep = useCallback((exactWidth: number, exactHeight: number) => {
    const [width, height] = [Math.round(exactWidth), Math.round(exactHeight)];
    if (!(width > 0 && height > 0)) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  const ref = useCallback(
    (view: View | null) => {
      if (view) keep(view.offsetWidth, view.offsetHeight);
    },
    [keep],
  );
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    keep(layout.width, layout.height);
  return [size, { ref, onLayout }] as const;
}
