import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader does not speak an alert by its role alone, as a browser's does. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
