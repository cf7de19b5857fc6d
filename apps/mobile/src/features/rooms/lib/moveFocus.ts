import { AccessibilityInfo, type View } from 'react-native';

/** Takes a screen reader to a view. The system brings it back by itself. */
export function moveFocus(view: View | null): (() => void) | void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
