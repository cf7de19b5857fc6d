import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Point } from '@/domain/plan/plan.schema';

/** Phones and tablets zoom by pinching. */
export function useWheel(
  _surface: RefObject<View | null>,
  _onZoom: (about: Point, factor: number) => void,
): void {}
