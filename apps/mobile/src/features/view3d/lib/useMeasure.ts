import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  /** In points. */
  width: number;
  /** In points. */
  height: number;
}

/** A view's size, and the `onLayout` that measures it. A hidden view keeps the size it had. */
export function useMeasure(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    if (width === 0 || height === 0) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }
  return [size, measure];
}
