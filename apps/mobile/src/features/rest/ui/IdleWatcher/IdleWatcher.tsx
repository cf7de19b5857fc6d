import type { ReactNode } from 'react';

export function IdleWatcher({ children }: { children: ReactNode }) {
  return children;
}
