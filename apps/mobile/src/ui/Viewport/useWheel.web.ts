import { useEffect } from 'react';

import type { useWheel as useNativeWheel } from './useWheel';

const LINE_HEIGHT = 16;

export const useWheel: typeof useNativeWheel = (surface, onZoom) => {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    function handleWheel(event: WheelEvent) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const points = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT);
      // A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
      const factor = Math.exp(-points * (event.ctrlKey ? 0.01 : 0.002));
      onZoom({ x: event.clientX - left, y: event.clientY - top }, factor);
    }
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [surface, onZoom]);
};
