import { useRef, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  type ComposedGesture,
  type GestureType,
} from 'react-native-gesture-handler';

import { useNoFling } from './useNoFling';

interface DragSurfaceProps extends ViewProps {
  /** Takes every drag that starts here, so nothing scrolls from it. */
  gesture: GestureType | ComposedGesture;
  /** Filled with the view. */
  ref?: RefObject<View | null>;
}

export function DragSurface({ gesture, ref, ...props }: DragSurfaceProps) {
  const ownRef = useRef<View>(null);
  const surface = ref ?? ownRef;
  useNoFling(surface);
  return (
    <GestureDetector gesture={gesture}>
      <View {...props} ref={surface} collapsable={false} />
    </GestureDetector>
  );
}
