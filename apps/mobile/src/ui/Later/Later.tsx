import { useDeferredValue, type ReactNode } from 'react';

interface LaterProps {
  /** Keeps the room that they will take, so that nothing jumps. */
  fallback?: ReactNode;
  /** What the screen can do without for its first frame. */
  children: ReactNode;
}

/** Mounts its children after what surrounds them is on screen, in slices that yield to a touch. */
export function Later({ fallback, children }: LaterProps) {
  return useDeferredValue(true, false) ? children : fallback;
}
