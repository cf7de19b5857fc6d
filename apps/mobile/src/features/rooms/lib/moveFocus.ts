import { AccessibilityInfo, type View } from 'react-native';

/** A ref callback that takes a screen reader to a view as it appears. */
export function moveFocus(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
