import { edgesOf, isInPolygon } from '../geometry/polygon';
import {
  add,
  advance,
  direction,
  distance,
  dot,
  midpoint,
  subtract,
  turnRight,
} from '../geometry/vector';
import type { Floorplan, Point, Room } from '../plan/plan.schema';
import type { Drag, DragPreview, EditorState, Selection, Touch } from './editor.typings';
import { commit, findSelectedRoom, finishOutline, getPlan } from './editorState';
import { findHandle, findSelectable, type Handle } from './hitTest';
import { addItem, findItem, fitOnWall, shiftPoint, shiftSegment, updateItem } from './partEdits';
import { moveRoom, reshapeRoom } from './roomEdits';
import { makeSnapper, snapToStep, type Snapper } from './snapping';
import { FURNITURE_STEP_M, rectangleBetween } from './tapTools';

/** The plan after the finger has moved by this much. */
type Move = (shift: Point) => Floorplan;

const ORIGIN = { x: 0, y: 0 };

function moveHandle(plan: Floorplan, room: Room, handle: Handle, snapper: Snapper): Move {
  const { polygon } = room;
  const { a, b } = edgesOf(polygon)[handle.index]!;
  const across = turnRight(direction(a, b));
  const squarely = (shift: Point) => advance(ORIGIN, across, dot(shift, across));
  return (shift) => {
    const moved = handle.kind === 'corner' ? [a] : [a, b];
    const snapped =
      handle.kind === 'corner'
        ? snapper.shift(moved, shift)
        : squarely(snapper.shift(moved, squarely(shift)));
    return reshapeRoom(
      plan,
      room,
      polygon.map((corner) => (moved.includes(corner) ? shiftPoint(corner, snapped) : corner)),
    );
  };
}

function movePart(
  plan: Floorplan,
  { part, id }: Selection,
  touch: Touch,
  snapper: Snapper,
): Move | null {
  const wall = part === 'walls' && findItem(plan, part, id);
  if (wall) {
    const end = (['a', 'b'] as const).find(
      (key) => distance(wall[key], touch.point) <= touch.reach,
    );
    return (shift) => {
      const moved = end
        ? { ...wall, [end]: snapper.point(add(wall[end], shift)) }
        : shiftSegment(wall, snapper.shift([wall.a, wall.b], shift));
      return distance(moved.a, moved.b) === 0 ? plan : updateItem(plan, 'walls', id, moved);
    };
  }
  const opening = part === 'openings' && findItem(plan, part, id);
  if (opening) {
    const { a, b, floorLevel } = opening;
    const form = { width: distance(a, b), facing: direction(a, b), reach: Infinity };
    return (shift) => {
      const ends = fitOnWall(plan, floorLevel, { ...form, point: add(midpoint(a, b), shift) });
      return ends ? updateItem(plan, 'openings', id, ends) : plan;
    };
  }
  const item = part === 'furniture' && findItem(plan, part, id);
  if (!item) return null;
  return (shift) =>
    updateItem(plan, 'furniture', id, snapToStep(add(item, shift), FURNITURE_STEP_M));
}

/** Only what is selected can be dragged, so that a drag anywhere else still pans. */
function findMove(plan: Floorplan, state: EditorState, touch: Touch): Move | null {
  const { selection, level } = state;
  if (!selection) return null;
  const snapper = makeSnapper(plan, level, touch.reach, selection.id);
  const room = findSelectedRoom(plan, selection);
  if (!room) {
    const isHit =
      findSelectable(plan, level, { ...touch, reach: touch.reach * 1.5 })?.id === selection.id;
    const isUnder =
      isHit || findSelectable(plan, level, { ...touch, reach: 0 })?.id === selection.id;
    return isUnder ? movePart(plan, selection, touch, snapper) : null;
  }
  const handle = findHandle(room.polygon, touch);
  if (handle) return moveHandle(plan, room, handle, snapper);
  if (!isInPolygon(touch.point, room.polygon)) return null;
  return (shift) => moveRoom(plan, room, snapper.shift(room.polygon, shift));
}

/** What a drag from here would do, or null if it is left to pan the view. */
export function startDrag(state: EditorState, touch: Touch): Drag | null {
  const plan = getPlan(state);
  const { tool, level, selection } = state;
  if (tool === 'rectangle' || tool === 'wall') {
    const snapper = makeSnapper(plan, level, touch.reach);
    const a = snapper.point(touch.point);
    const id = touch.newId();
    return (to) => {
      const b = snapper.point(to);
      if (tool === 'rectangle') return { plan, selection: null, sketch: rectangleBetween(a, b) };
      if (distance(a, b) === 0) return { plan, selection: null, sketch: [] };
      const drawn = addItem(plan, 'walls', { id, floorLevel: level, a, b });
      return { plan: drawn, selection: { part: 'walls', id }, sketch: [] };
    };
  }
  const move = findMove(plan, state, touch);
  return move && ((to) => ({ plan: move(subtract(to, touch.point)), selection, sketch: [] }));
}

export function endDrag(state: EditorState, { plan, sketch }: DragPreview): EditorState {
  if (sketch.length === 0) return commit(state, plan);
  const isFlat = edgesOf(sketch).some(({ a, b }) => distance(a, b) === 0);
  return isFlat
    ? { ...state, problem: 'tooSmall' }
    : finishOutline({ ...state, sketch: [] }, sketch);
}
