import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Long enough to take in the second tap of a double tap, which would land on the map. */
const SETTLE_MS = 300;

/** Press handlers that leave for the map only once the finger has lifted and stayed off. */
export function useWake() {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const hold = () => clearTimeout(timer.current);
  const release = () => {
    hold();
    timer.current = setTimeout(() => router.dismissTo('/'), SETTLE_MS);
  };
  // A swipe ends with no press, and a screen reader presses with no touch.
  return { onPressIn: hold, onPressOut: release, onPress: release };
}
