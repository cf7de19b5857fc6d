import type { Bounds } from '@/domain/geometry/geometry.typings';
import type { Point } from '@/domain/plan/plan.schema';

import type { Size } from '../Size';
import type { Frame } from './Viewport.typings';

/** A plan point shows at `point * scale + (x, y)`. */
export interface Camera extends Point {
  /** Points per metre. */
  scale: number;
}

export interface CameraLimits {
  /** Some of this always stays in view. */
  extent: Bounds;
  /** The part of the viewport that nothing covers, in points. */
  clear: Bounds;
  /** The furthest that the user can zoom out. */
  minScale: number;
}

const MAX_SCALE = 320;
const MAX_FITTED_SCALE = 130;
const FIT_MARGIN = 12;
/** Share of the viewport drawn beyond each of its edges, so that a pan has something to show. */
const OVERDRAW = 0.2;
const WHOLE_PLAN_VIEWPORTS = 2;

export function fitCamera(bounds: Bounds, clear: Bounds): Camera {
  const scale = Math.min(
    Math.max(clear.width - 2 * FIT_MARGIN, 1) / bounds.width,
    Math.max(clear.height - 2 * FIT_MARGIN, 1) / bounds.height,
    MAX_FITTED_SCALE,
  );
  return {
    scale,
    x: clear.x + clear.width / 2 - (bounds.x + bounds.width / 2) * scale,
    y: clear.y + clear.height / 2 - (bounds.y + bounds.height / 2) * scale,
  };
}

/** Pans by `shift`, and zooms by `factor` about a point of the viewport. */
export function moveCamera(
  camera: Camera,
  { shift, factor, about }: { shift: Point; factor: number; about: Point },
  { extent, clear, minScale }: CameraLimits,
): Camera {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(minScale, camera.scale * factor));
  const along = (axis: 'x' | 'y', length: 'width' | 'height') => {
    const free = about[axis] - ((about[axis] - camera[axis]) * scale) / camera.scale + shift[axis];
    const highest = clear[axis] + clear[length] * 0.75 - extent[axis] * scale;
    const lowest = clear[axis] + clear[length] * 0.25 - (extent[axis] + extent[length]) * scale;
    return Math.min(highest, Math.max(lowest, free));
  };
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}

export function toPlan(camera: Camera, point: Point): Point {
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** From metres to the points at which a view sits in the layer. */
export function toLayer({ extent, scale }: Pick<Frame, 'extent' | 'scale'>, point: Point): Point {
  return { x: (point.x - extent.x) * scale, y: (point.y - extent.y) * scale };
}

/** The part of the extent that shows, with a margin as a share of the viewport. */
export function getShownPart(camera: Camera, size: Size, extent: Bounds, margin = 0): Bounds {
  'worklet';
  const along = (axis: 'x' | 'y', length: 'width' | 'height') => {
    const end = extent[axis] + extent[length];
    const within = (points: number) =>
      Math.min(end, Math.max(extent[axis], (points - camera[axis]) / camera.scale));
    const from = within(-margin * size[length]);
    return { from, length: within((1 + margin) * size[length]) - from };
  };
  const across = along('x', 'width');
  const down = along('y', 'height');
  return { x: across.from, y: down.from, width: across.length, height: down.length };
}

/** The whole extent while that is cheap, so that a pan needs no new layout. */
export function getWindow(camera: Camera, size: Size, extent: Bounds): Bounds {
  const area = extent.width * extent.height * camera.scale ** 2;
  if (area <= size.width * size.height * WHOLE_PLAN_VIEWPORTS) return extent;
  return getShownPart(camera, size, extent, OVERDRAW);
}

export function holds(outer: Bounds, inner: Bounds): boolean {
  'worklet';
  const slack = 0.01;
  return (
    inner.x >= outer.x - slack &&
    inner.y >= outer.y - slack &&
    inner.x + inner.width <= outer.x + outer.width + slack &&
    inner.y + inner.height <= outer.y + outer.height + slack
  );
}
