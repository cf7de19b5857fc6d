import type { Point } from '@/domain/plan/plan.schema';

import type { Vec3 } from '../mesh/mesh.typings';
import { createLens, fitPose, project, type Frame } from './camera';
import type { View } from './chooseView';

/** How much of its height the house gives up, at most, to stand in the middle. */
const MOST_LIFT = 0.14;
/** From the best on: the share of that lift, and of the way over to the card's side. */
const TRIES = [
  { lift: 0, slide: 0 },
  { lift: 0.5, slide: 0 },
  { lift: 1, slide: 0 },
  { lift: 1, slide: 0.15 },
  { lift: 1, slide: 0.3 },
  { lift: 0.5, slide: 0.5 },
  { lift: 0, slide: 0.75 },
];
/** From the screen's right round to its top. */
const BEARINGS = Array.from({ length: 10 }, (_, step) => (step * Math.PI) / 18);

/** Some line through the card's corner has the whole house on its far side. */
function isClear(points: readonly Vec3[], { yaw, pitch }: View, frame: Frame, corner: Point) {
  const lens = createLens(fitPose(points, yaw, pitch, frame), frame);
  const shown = points.flatMap((point) => project(lens, point) ?? []);
  return BEARINGS.some((bearing) => {
    const [right, up] = [Math.cos(bearing), Math.sin(bearing)];
    return shown.every(({ x, y }) => (x - corner.x) * right + (corner.y - y) * up >= 0);
  });
}

/**
 * A card at the bottom left takes only a corner of the screen. Widens the frame `beside` it towards
 * the middle, as far as the house stays clear of the card's top right `corner`.
 */
export function centreFrame(points: readonly Vec3[], view: View, beside: Frame, corner: Point) {
  const { height, top, bottom, left, right } = beside;
  const frames = TRIES.map(({ lift, slide }) => ({
    ...beside,
    left: right + (left - right) * slide,
    bottom: bottom + (height - top - bottom) * MOST_LIFT * lift,
  }));
  return frames.find((frame) => isClear(points, view, frame, corner)) ?? beside;
}
