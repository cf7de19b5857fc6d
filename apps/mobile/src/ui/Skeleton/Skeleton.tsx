import { View, type DimensionValue } from 'react-native';

import { RADIUS, usePalette } from '@/theme';

interface SkeletonProps {
  /** That of the coming content. */
  height: number;
  /** The full width unless given. */
  width?: DimensionValue;
}

/** Still, so that a wall tablet waiting for its hub draws nothing. */
export function Skeleton({ height, width }: SkeletonProps) {
  const backgroundColor = usePalette().border;
  return <View aria-hidden style={{ height, width, backgroundColor, borderRadius: RADIUS.card }} />;
}
