import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

/** For what another screen may show too, or what would be wrong over it. */
export function WhileInFront({ children }: { children: ReactNode }) {
  return useIsFocused() && children;
}
