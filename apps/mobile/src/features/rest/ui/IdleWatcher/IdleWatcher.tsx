import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSheetOpen } from '@/ui/Overlay';

import { useIdleTimer } from '../../lib/useIdleTimer';

/** Sees every touch on what it holds, and takes none. */
export function IdleWatcher({ children }: { children: ReactNode }) {
  const noteUse = useIdleTimer(useIsSheetOpen());
  return (
    <View style={{ flex: 1 }} onTouchStart={noteUse} onTouchMove={noteUse}>
      {children}
    </View>
  );
}
