import type { DragPreview } from '@/domain/editor/editor.typings';
import { findSelectedRoom } from '@/domain/editor/editorState';
import { listHandles, type Handle } from '@/domain/editor/hitTest';
import { findItem } from '@/domain/editor/partEdits';
import type { Segment } from '@/domain/geometry/geometry.typings';
import { bandAround, edgesOf, furnitureOutline, signedArea } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/plan/plan.schema';

/** What is drawn over the plan for the thing in hand. */
export interface Marks {
  /** Its outline. */
  points: Point[];
  /** False for an outline that is still being tapped out. */
  isClosed: boolean;
  /** What can be dragged or tapped. */
  handles: Handle[];
  /** Edges whose lengths are shown, each with the outside on its left. */
  measured: Segment[];
}

const BAND_M = 0.36;

const asCorners = (points: Point[]) =>
  points.map((point, index): Handle => ({ kind: 'corner', index, point }));

const edgesClockwise = (ring: Point[]) =>
  edgesOf(signedArea(ring) < 0 ? [...ring].reverse() : ring);

export function getMarks(
  { plan, selection, sketch }: DragPreview,
  isSketchClosed: boolean,
  reach: number,
): Marks | null {
  if (sketch.length > 0) {
    const measured = isSketchClosed ? edgesClockwise(sketch) : edgesOf(sketch).slice(0, -1);
    return { points: sketch, isClosed: isSketchClosed, handles: asCorners(sketch), measured };
  }
  if (!selection) return null;
  const points = findSelectedRoom(plan, selection)?.polygon;
  if (points)
    return {
      points,
      isClosed: true,
      handles: listHandles(points, reach),
      measured: edgesClockwise(points),
    };

  const { part, id } = selection;
  const item = findItem(plan, part, id);
  if (item && 'a' in item) {
    const handles = part === 'walls' ? asCorners([item.a, item.b]) : [];
    return { points: bandAround(item, BAND_M), isClosed: true, handles, measured: [item] };
  }
  return item && 'depth' in item
    ? { points: furnitureOutline(item), isClosed: true, handles: [], measured: [] }
    : null;
}
