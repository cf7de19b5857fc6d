import type { View } from 'react-native';

import type { Point } from '@/domain/plan/plan.schema';

/** Too faint to see. VoiceOver passes over a view that is any fainter. */
const UNSEEN = 0.011;

/** A hidden label takes no touches, and is still read aloud. */
export function moveLabel(view: View, corner: Point | null): void {
  const transform = corner && [{ translateX: corner.x }, { translateY: corner.y }];
  view.setNativeProps({
    pointerEvents: corner ? 'auto' : 'none',
    style: transform ? { opacity: 1, transform } : { opacity: UNSEEN },
  });
}
