import type { getZoomHint as getNativeHint } from './layerHints';

/** A browser would redraw the plan on every frame of a zoom. With the hint left on, it never would. */
export const getZoomHint: typeof getNativeHint = (isZooming) => ({
  willChange: isZooming ? 'transform' : 'auto',
});
