import fc from 'fast-check';

import { isInPolygon } from '../geometry/polygon';
import { makeInfo, makePlacement, newId, rectangle, SEEDED, TWO_ROOMS } from '../plan/plan.fixture';
import type { Floorplan } from '../plan/plan.schema';
import { resolveLinks } from '../plan/resolveLinks';
import { writeBackup } from '../planFile/backupFile';
import { importText } from '../planFile/planFile.fixture';
import { DEFAULT_HOME_SETTINGS } from '../rooms/homeSettings';
import { endDrag, startDrag } from './dragTools';
import { TOOLS, type EditorState } from './editor.typings';
import {
  chooseFloor,
  chooseTool,
  commit,
  getPlan,
  nameOutline,
  openPlan,
  redoStep,
  removeSelected,
  select,
  undoStep,
} from './editorState';
import { addFloor, removeFloor } from './floorEdits';
import { hideAccessory, placeAccessory } from './placementEdits';
import { listPlacementSteps } from './placementSteps';
import { tapGrid } from './tapTools';

type Step = (state: EditorState) => EditorState;

const PLAN: Floorplan = {
  ...TWO_ROOMS,
  furniture: [
    { id: 'table', kind: 'table', floorLevel: 0, x: 7, y: 3, width: 1, depth: 1, rotationDeg: 0 },
  ],
  placements: [makePlacement('lamp', { roomId: 'kitchen', x: 8, y: 2 })],
};

const touch = (x: number, y: number) => ({ point: { x, y }, reach: 0.5, newId });
const tap =
  (x: number, y: number): Step =>
  (state) =>
    tapGrid(state, touch(x, y));
const drag =
  (x: number, y: number, toX: number, toY: number): Step =>
  (state) => {
    const preview = startDrag(state, touch(x, y))?.({ x: toX, y: toY });
    return preview ? endDrag(state, preview) : state;
  };
const tool =
  (chosen: EditorState['tool']): Step =>
  (state) =>
    chooseTool(state, chosen);
const name =
  (platformRoomId: string | null = null): Step =>
  (state) =>
    nameOutline(state, { id: newId(), name: 'New', platformRoomId, heightM: 2.7, kind: 'indoor' });
const run = (...steps: Step[]) => steps.reduce((state, step) => step(state), openPlan(PLAN));
const pickKitchen: Step = (state) => select(state, { part: 'rooms', id: 'kitchen' });

describe('the editor', () => {
  it("snaps a new room to its neighbour's corner and to the grid", () => {
    const { rooms } = getPlan(run(tool('rectangle'), drag(9.2, 0.1, 12.05, 2.9), name()));
    expect(rooms[2]!.polygon).toEqual(rectangle(9, 0, 3, 3));
  });

  it('keeps an outline that crosses itself, so that its last point can be taken back', () => {
    const crossed = run(tool('polygon'), tap(0, 6), tap(3, 9), tap(3, 6), tap(0, 9), tap(0, 6));
    expect(crossed).toMatchObject({ problem: 'crossesItself', unnamed: null });
    expect(tap(0, 6)(undoStep(crossed)).unnamed).toHaveLength(3);
  });

  it('takes devices, openings and furniture along with a moved room, in one step', () => {
    const state = run(pickKitchen, drag(6, 2, 6, 8));
    const plan = getPlan(state);
    expect([plan.placements[0]!.y, plan.furniture[0]!.y, plan.openings[1]!.a.y]).toEqual([8, 9, 6]);
    expect(state.history.past).toHaveLength(1);
  });

  it('moves a window with its wall, and keeps devices inside a room that shrinks', () => {
    expect(getPlan(run(pickKitchen, drag(6.5, 0, 6.7, -1))).openings[1]!.a).toEqual({
      x: 6,
      y: -1,
    });
    const { rooms, placements } = getPlan(run(pickKitchen, drag(9, 2, 7, 2)));
    expect(rooms[1]!.polygon).toEqual(rectangle(4, 0, 3, 4));
    expect(isInPolygon(placements[0]!, rooms[1]!.polygon)).toBe(true);
  });

  it('adds and removes corners, down to three', () => {
    expect(getPlan(run(pickKitchen, tap(9, 2))).rooms[1]!.polygon).toHaveLength(5);
    const state = run(pickKitchen, tap(9, 4), removeSelected, tap(9, 0), removeSelected);
    expect(state.problem).toBe('tooFewPoints');
    expect(getPlan(state).rooms[1]!.polygon).toHaveLength(3);
  });

  it('leaves a shared door to the neighbour of a deleted room', () => {
    const plan = getPlan(run(pickKitchen, removeSelected));
    expect([plan.openings.map(({ id }) => id), plan.placements, plan.furniture]).toEqual([
      ['door'],
      [],
      [],
    ]);
  });

  it('puts a door only in a wall', () => {
    expect(run(tool('door'), tap(2, 2)).problem).toBe('noWall');
    expect(getPlan(run(tool('door'), tap(0.3, 3.9))).openings[2]).toMatchObject({
      a: { x: 0.9, y: 4 },
      b: { x: 0, y: 4 },
    });
  });

  const metres = fc.integer({ min: -4, max: 40 }).map((quarters) => quarters / 4);
  const anyStep = fc.oneof(
    fc
      .tuple(fc.constantFrom(...TOOLS), metres, metres)
      .map(([chosen, x, y]) => [tool(chosen), tap(x, y)]),
    fc.tuple(metres, metres).map(([x, y]) => [tap(x, y), name('hall')]),
    fc.tuple(metres, metres, metres, metres).map((xy) => [drag(...xy), name()]),
    fc
      .tuple(metres, metres, metres, metres)
      .map((xy) => [tool('select'), tap(xy[0], xy[1]), drag(...xy)]),
    fc.tuple(metres, metres).map(([x, y]) => [pickKitchen, drag(9, 4, x, y)]),
    fc.constantFrom<Step[]>(
      [removeSelected],
      [undoStep],
      [redoStep],
      [(state) => chooseFloor(commit(state, addFloor(getPlan(state), 1)), 1)],
      [(state) => commit(state, removeFloor(getPlan(state), 1))],
    ),
  );
  const anyRun = fc.array(anyStep, { maxLength: 30, size: 'max' }).map((steps) => steps.flat());

  it('returns to the starting plan when any run of edits is undone, and back when redone', () => {
    fc.assert(
      fc.property(anyRun, (steps) => {
        const edited = run(...steps, tool('select'));
        const repeat = (step: Step, from: EditorState) => edited.history.past.reduce(step, from);
        const undone = repeat(undoStep, edited);
        expect(getPlan(undone)).toBe(PLAN);
        expect(getPlan(repeat(redoStep, undone))).toBe(getPlan(edited));
      }),
      SEEDED,
    );
  });

  it('only ever makes plans that can be exported and imported again', () => {
    fc.assert(
      fc.property(anyRun, (steps) => {
        const plan = getPlan(run(...steps));
        fc.pre(plan.rooms.length > 0);
        expect(importText(writeBackup(plan, DEFAULT_HOME_SETTINGS)).plan).toEqual(plan);
      }),
      SEEDED,
    );
  });
});

describe('placing by hand', () => {
  it('gives a device the room that it is dropped in, and keeps it there when hidden', () => {
    const moved = placeAccessory(PLAN, 'lamp', { point: { x: 1, y: 1 }, floorLevel: 0 }, newId);
    expect(moved.placements).toMatchObject([{ roomId: 'hall', x: 1, byUser: true }]);
    expect(hideAccessory(moved, 'lamp', newId).placements).toMatchObject([
      { roomId: 'hall', hidden: true },
    ]);
  });

  it('ends an automatic link when the sensor is moved to another opening', () => {
    const plan = {
      ...PLAN,
      openings: [
        { ...PLAN.openings[0]!, links: { contactId: 'sensor', lockId: null } },
        PLAN.openings[1]!,
      ],
      placements: [makePlacement('sensor', { roomId: 'hall', x: 3.5, y: 1.5, byUser: false })],
    };
    const moved = placeAccessory(plan, 'sensor', { point: { x: 7, y: 0.4 }, floorLevel: 0 }, newId);
    expect([...resolveLinks(moved, [makeInfo('sensor', 'door')]).keys()]).toEqual(['window']);
  });

  it('steps through the rooms with devices, and ends with those that have no drawn room', () => {
    const accessories = [
      makeInfo('a', 'light'),
      makeInfo('b', 'light', 'attic'),
      makeInfo('c', 'light', 'kitchen'),
    ];
    expect(
      listPlacementSteps(PLAN.rooms, accessories).map((step) => [
        step.room?.id,
        step.accessories.length,
      ]),
    ).toEqual([
      ['kitchen', 1],
      [undefined, 2],
    ]);
  });
});
