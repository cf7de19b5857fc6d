import { getMainLevel } from '../plan/placing/trays';
import type { Floorplan, Point, Room } from '../plan/plan.schema';
import { findOutlineProblem } from '../plan/validateRoom';
import type { Draft, EditorState, OpenSketch, Selection, Tool } from './editor.typings';
import { record, redo, startHistory, undo, type History } from './history';
import { findItem, removeItem } from './partEdits';
import { addRoom, gatherDevices, removeRoom, reshapeRoom } from './roomEdits';

const AT_REST: Pick<EditorState, 'sketch' | 'unnamed' | 'problem'> = {
  sketch: [],
  unnamed: null,
  problem: null,
};

export const getPlan = (state: EditorState) => state.history.present.plan;

export function findSelectedRoom(plan: Floorplan, selection: Selection | null): Room | undefined {
  return selection?.part === 'rooms' ? findItem(plan, 'rooms', selection.id) : undefined;
}

/** The floor and the selection may be gone from the plan that a step leads to. */
function moveTo(state: EditorState, history: History<Draft>): EditorState {
  const { plan } = history.present;
  const level = plan.floors.some((floor) => floor.level === state.level)
    ? state.level
    : getMainLevel(plan);
  const chosen = state.selection;
  const survives = chosen && findItem(plan, chosen.part, chosen.id);
  const selection = survives ? { part: chosen.part, id: chosen.id } : null;
  return { ...state, ...AT_REST, history, level, selection };
}

export function openEditor(history: History<Draft>, level: number | null): EditorState {
  const { plan } = history.present;
  const tool = plan.rooms.length === 0 ? 'rectangle' : 'select';
  const state = { ...AT_REST, history, tool, furnitureKind: 'bed', selection: null } as const;
  return moveTo({ ...state, level: level ?? getMainLevel(plan) }, history);
}

export const openPlan = (plan: Floorplan) =>
  openEditor(startHistory({ plan, settings: null }), null);

export const chooseTool = (state: EditorState, tool: Tool): EditorState => ({
  ...state,
  ...AT_REST,
  tool,
  selection: null,
});

export const chooseFloor = (state: EditorState, level: number): EditorState => ({
  ...state,
  ...AT_REST,
  level,
  selection: null,
});

/** The part of a polygon that is worth keeping, if one is being tapped out. */
export const getOpenSketch = ({ tool, level, sketch }: EditorState): OpenSketch | undefined =>
  tool === 'polygon' && sketch.length > 1 ? { level, points: sketch } : undefined;

/** Carries on with a polygon from an earlier visit, unless its floor is gone. */
export function resumeSketch(state: EditorState, { level, points }: OpenSketch): EditorState {
  const hasFloor = getPlan(state).floors.some((floor) => floor.level === level);
  return hasFloor ? { ...state, tool: 'polygon', level, sketch: points } : state;
}

export const select = (state: EditorState, selection: Selection | null): EditorState => ({
  ...chooseTool(state, 'select'),
  selection,
});

/** Takes one step, unless it would leave the selected room with an invalid outline. */
export function commit(state: EditorState, plan: Floorplan): EditorState {
  if (plan === getPlan(state)) return state;
  const room = findSelectedRoom(plan, state.selection);
  const problem = room && findOutlineProblem(room.polygon);
  if (problem) return { ...state, problem };
  const draft = { ...state.history.present, plan: room ? gatherDevices(plan, room) : plan };
  return moveTo(state, record(state.history, draft));
}

/** Replaces everything, as one step. */
export const replaceDraft = (state: EditorState, draft: Draft) =>
  moveTo(select(state, null), record(state.history, draft));

/** While an outline is being drawn, this takes back its last point. */
export function undoStep(state: EditorState): EditorState {
  if (state.sketch.length === 0) return moveTo(state, undo(state.history));
  return { ...state, ...AT_REST, sketch: state.sketch.slice(0, -1) };
}

export const redoStep = (state: EditorState) => moveTo(state, redo(state.history));

/** A valid outline goes on to be named. An invalid one stays on the grid, to be corrected. */
export function finishOutline(state: EditorState, outline: Point[]): EditorState {
  const problem = findOutlineProblem(outline);
  return { ...state, problem, unnamed: problem ? null : outline };
}

export function nameOutline(
  state: EditorState,
  details: Omit<Room, 'polygon' | 'floorLevel'>,
): EditorState {
  if (!state.unnamed) return state;
  const room = { ...details, polygon: state.unnamed, floorLevel: state.level };
  return commit(state, addRoom(getPlan(state), room));
}

/** Removes the selected corner, or else the selected thing. */
export function removeSelected(state: EditorState): EditorState {
  const { selection } = state;
  if (!selection) return state;
  const plan = getPlan(state);
  const room = findSelectedRoom(plan, selection);
  if (!room) return commit(state, removeItem(plan, selection.part, selection.id));
  if (selection.corner === undefined) return commit(state, removeRoom(plan, room));
  const polygon = room.polygon.filter((_, index) => index !== selection.corner);
  return commit(state, reshapeRoom(plan, room, polygon));
}
