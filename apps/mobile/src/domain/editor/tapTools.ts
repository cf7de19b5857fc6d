import { boundsOf, cornersOf } from '../geometry/bounds';
import { distance, roundPoint } from '../geometry/vector';
import { FURNITURE_SIZES } from '../plan/furnitureSizes';
import type { Point } from '../plan/plan.schema';
import type { EditorState, Tool, Touch } from './editor.typings';
import { commit, findSelectedRoom, finishOutline, getPlan, select } from './editorState';
import { findHandle, findSelectable } from './hitTest';
import { addItem, fitOnWall } from './partEdits';
import { reshapeRoom } from './roomEdits';
import { makeSnapper, snapToStep } from './snapping';

type TapTool = (state: EditorState, touch: Touch) => EditorState;

const NEW_WIDTH_M = { door: 0.9, window: 1.2 };
export const FURNITURE_STEP_M = 0.05;

export const rectangleBetween = (p: Point, q: Point) => cornersOf(boundsOf([p, q])).map(roundPoint);

const snap = (state: EditorState, { point, reach }: Touch) =>
  makeSnapper(getPlan(state), state.level, reach).point(point);

/** A tap on a corner picks it, and one on the middle of an edge makes a corner there. */
const tapToSelect: TapTool = (state, touch) => {
  const plan = getPlan(state);
  const room = findSelectedRoom(plan, state.selection);
  const handle = room && findHandle(room.polygon, touch);
  if (!room || !handle) return select(state, findSelectable(plan, state.level, touch));
  if (handle.kind === 'corner')
    return select(state, { part: 'rooms', id: room.id, corner: handle.index });
  const corner = handle.index + 1;
  const polygon = [
    ...room.polygon.slice(0, corner),
    roundPoint(handle.point),
    ...room.polygon.slice(corner),
  ];
  return select(commit(state, reshapeRoom(plan, room, polygon)), {
    part: 'rooms',
    id: room.id,
    corner,
  });
};

const tapRectangle: TapTool = (state, touch) => {
  const [start] = state.sketch;
  const point = snap(state, touch);
  if (!start) return { ...state, sketch: [point], problem: null };
  if (start.x === point.x || start.y === point.y) return { ...state, problem: 'tooSmall' };
  return finishOutline(state, rectangleBetween(start, point));
};

const tapPolygon: TapTool = (state, touch) => {
  const { sketch } = state;
  const point = snap(state, touch);
  const closes = sketch.length > 1 && distance(sketch[0]!, touch.point) <= touch.reach * 0.7;
  if (closes) return finishOutline(state, sketch);
  const isRepeat = sketch.some((other) => distance(other, point) === 0);
  return isRepeat ? state : { ...state, sketch: [...sketch, point], problem: null };
};

const tapWall: TapTool = (state, touch) => {
  const [a] = state.sketch;
  const b = snap(state, touch);
  if (!a || distance(a, b) === 0) return { ...state, sketch: [b] };
  return commit(
    state,
    addItem(getPlan(state), 'walls', { id: touch.newId(), floorLevel: state.level, a, b }),
  );
};

const tapOpening =
  (kind: 'door' | 'window'): TapTool =>
  (state, { point, reach, newId }) => {
    const plan = getPlan(state);
    const ends = fitOnWall(plan, state.level, {
      point,
      width: NEW_WIDTH_M[kind],
      reach: reach * 1.5,
    });
    if (!ends) return { ...state, problem: 'noWall' };
    const opening = {
      id: newId(),
      floorLevel: state.level,
      ...ends,
      kind,
      flipped: false,
      links: null,
    };
    return commit(state, addItem(plan, 'openings', opening));
  };

/** A new piece nearly always needs turning or moving, so it comes selected. */
const tapFurniture: TapTool = (state, { point, newId }) => {
  const kind = state.furnitureKind;
  const item = {
    id: newId(),
    kind,
    floorLevel: state.level,
    ...snapToStep(point, FURNITURE_STEP_M),
    ...FURNITURE_SIZES[kind],
    rotationDeg: 0,
  };
  return select(commit(state, addItem(getPlan(state), 'furniture', item)), {
    part: 'furniture',
    id: item.id,
  });
};

const TAP_TOOLS: Record<Tool, TapTool> = {
  select: tapToSelect,
  rectangle: tapRectangle,
  polygon: tapPolygon,
  wall: tapWall,
  door: tapOpening('door'),
  window: tapOpening('window'),
  furniture: tapFurniture,
};

export const tapGrid: TapTool = (state, touch) => TAP_TOOLS[state.tool](state, touch);
