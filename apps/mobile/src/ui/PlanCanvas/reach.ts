import type { ViewportHandle } from '../Viewport';

/** Half a touch target. */
export const REACH_PT = 22;

export const getReach = (viewport: ViewportHandle) =>
  viewport.toPlan({ x: REACH_PT, y: 0 }).x - viewport.toPlan({ x: 0, y: 0 }).x;
