import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The value as it was when the screen was last in front. Keep it stable between renders. */
export function useHeldWhileBehind<T extends object>(value: T): T {
  const isInFront = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isInFront && held !== value) setHeld(value);
  return held;
}
