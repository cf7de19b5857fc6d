import { useEffect } from 'react';

import type { useNoFling as useNativeNoFling } from './useNoFling';

/** After a flick, Chromium runs an unseen fling, and the next tap only stops it: no click follows. */
export const useNoFling: typeof useNativeNoFling = (surface) => {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const claim = (event: TouchEvent) => event.cancelable && event.preventDefault();
    element.addEventListener('touchmove', claim, { passive: false });
    return () => element.removeEventListener('touchmove', claim);
  }, [surface]);
};
