import { useEffect } from 'react';

import type { useBrowserScroll as useNativeScroll } from './useBrowserScroll';

export const useBrowserScroll: typeof useNativeScroll = (scroller, isHeld) => {
  useEffect(() => {
    const element = scroller.current?.getScrollableNode() as HTMLElement;
    // Otherwise the browser takes the held finger for a scroll, and cancels the preview.
    const keepFinger = (event: Event) => isHeld && event.cancelable && event.preventDefault();
    // A mouse has only a vertical wheel.
    function scrollByWheel(event: WheelEvent) {
      if (Math.abs(event.deltaY) <= Math.abs(event.deltaX)) return;
      event.preventDefault();
      element.scrollLeft += event.deltaY;
    }
    element.addEventListener('touchmove', keepFinger, { passive: false });
    element.addEventListener('contextmenu', keepFinger);
    element.addEventListener('wheel', scrollByWheel, { passive: false });
    return () => {
      element.removeEventListener('touchmove', keepFinger);
      element.removeEventListener('contextmenu', keepFinger);
      element.removeEventListener('wheel', scrollByWheel);
    };
  }, [scroller, isHeld]);
};
