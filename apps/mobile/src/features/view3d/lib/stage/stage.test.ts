import fc from 'fast-check';

import {
  anyPlan,
  makeInfo,
  makePlacement,
  makeRoom,
  rectangle,
  SEEDED,
  TWO_ROOMS,
} from '@/domain/plan/plan.fixture';
import type { Floorplan } from '@/domain/plan/plan.schema';

import { project } from '../camera/camera';
import { TOP_PITCH } from '../camera/cameraRig';
import { buildHouse } from '../mesh/buildHouse';
import { LAMP_HEIGHT_M } from '../mesh/mesh.const';
import { lift } from '../mesh/solids';
import { pickLamp, pickRoom } from './pick';
import type { Arrangement } from './shelves';
import { Stage } from './stage';

const PHONE = { width: 390, height: 844, top: 76, bottom: 290, left: 12, right: 12 };
const LAMPS = new Map(['a', 'b', 'c'].map((id) => [id, makeInfo(id, 'light')]));
const TWO_FLOORS: Floorplan = {
  ...TWO_ROOMS,
  floors: [0, 1].map((level) => ({ level, name: null })),
  rooms: [...TWO_ROOMS.rooms, makeRoom('loft', rectangle(0, 0, 9, 4), { floorLevel: 1 })],
};

function setStage(plan: Floorplan, arrangement: Arrangement = 'single') {
  const stage = new Stage(buildHouse(plan, LAMPS));
  stage.arrange(arrangement, 0);
  stage.setFrame(PHONE);
  stage.step(Infinity);
  return stage;
}

const drag = fc.record({
  x: fc.integer({ min: -900, max: 900 }),
  y: fc.integer({ min: -900, max: 900 }),
});

it('frames any home in what the controls leave of a portrait phone, and fills it', () => {
  const check = fc.property(anyPlan, (plan) => {
    const stage = setStage(plan);
    const shown = stage.framed.map((point) => project(stage.rig.getLens(), point)!);
    const slack = shown.flatMap(({ x, y }) => [x - 12, 378 - x, y - 76, 554 - y]);
    expect(Math.min(...slack)).toBeCloseTo(0, 1);
  });
  fc.assert(check, SEEDED);
});

describe('on a tablet', () => {
  const beside = { width: 1280, height: 800, top: 76, bottom: 24, left: 380, right: 24 };
  const card = { x: 380, y: 530 };

  function show(plan: Floorplan) {
    const stage = setStage(plan);
    stage.setFrame(beside, card);
    const { lens } = stage.step(Infinity);
    return { lens, points: stage.framed.map((point) => project(lens, point)!) };
  }

  it("keeps any home clear of the layer's card", () => {
    const check = fc.property(anyPlan, (plan) => {
      expect(show(plan).points.filter(({ x, y }) => x < card.x - 1 && y > card.y + 1)).toEqual([]);
    });
    fc.assert(check, SEEDED);
  });

  it('stands a square home in the middle', () => {
    const rooms = [makeRoom('hall', rectangle(0, 0, 8, 8))];
    expect(show({ ...TWO_ROOMS, rooms, openings: [] }).lens.centre.x).toBeCloseTo(640);
  });
});

it('picks the room under a tap after any orbit', () => {
  const check = fc.property(anyPlan, drag, (plan, by) => {
    const stage = setStage(plan);
    stage.steer((rig) => rig.orbit(by));
    const { lens } = stage.step(Infinity);
    for (const { room, centre, shapes } of stage.house.storeys[0]!.geometry.rooms) {
      if (shapes.length === 0) continue;
      expect(pickRoom(stage.shelves, lens, project(lens, lift(centre, 0))!)).toBe(room.id);
    }
  });
  fc.assert(check, SEEDED);
});

it('picks the floor on top where floors are stacked, and nothing beside the house', () => {
  const stage = setStage(TWO_FLOORS, 'stacked');
  stage.lookFrom({ yaw: 0, pitch: TOP_PITCH });
  const { lens } = stage.step(Infinity);
  expect(pickRoom(stage.shelves, lens, lens.centre)).toBe('loft');
  expect(pickRoom(stage.shelves, lens, { x: 195, y: 10 })).toBeNull();
});

it('picks a lamp only on its globe, and neither of two on one spot', () => {
  const placements = [
    makePlacement('a', { x: 2, y: 2 }),
    ...['b', 'c'].map((id) => makePlacement(id, { x: 7, y: 2 })),
  ];
  const { shelves, rig } = setStage({ ...TWO_ROOMS, placements });
  const lens = rig.getLens();
  const tap = (x: number, height: number) =>
    pickLamp(shelves, lens, project(lens, [x, height, 2])!);
  expect([tap(2, LAMP_HEIGHT_M), tap(2, 0), tap(7, LAMP_HEIGHT_M)]).toEqual(['a', null, null]);
});

it('keeps the camera above the ground and near the house, whatever the fingers do', () => {
  const moves = fc.array(fc.tuple(drag, drag, fc.constantFrom(0.1, 0.8, 1.3, 9)), {
    maxLength: 12,
  });
  const check = fc.property(moves, (list) => {
    const stage = setStage(TWO_ROOMS);
    const start = { ...stage.rig.pose };
    for (const [turn, shift, factor] of list) {
      stage.steer((rig) => [rig.orbit(turn), rig.pan(shift), rig.zoom(factor, shift)]);
    }
    const { lens } = stage.step(Infinity);
    const { x, z, pitch, distance } = stage.rig.pose;
    expect(lens.eye[1]).toBeGreaterThan(0);
    expect(pitch).toBeLessThanOrEqual(TOP_PITCH);
    expect(distance).toBeLessThan(start.distance * 2.5);
    expect(Math.hypot(x - 4.5, z - 2)).toBeLessThan(5.5);
  });
  fc.assert(check, SEEDED);
});

it('eases to rest, and asks for no frame when told what it already shows', () => {
  const stage = setStage(TWO_FLOORS);
  stage.setLook(0, { color: '#000000' });
  stage.setLook(0, { color: '#FF8000', travel: 1 });
  stage.arrange('apart', 0);
  const frames = Array.from({ length: 120 }, () => stage.step(1 / 60).isMoving);
  expect([frames[5], frames.at(-1)]).toEqual([true, false]);
  expect([...stage.looks.texels.slice(0, 5)]).toEqual([255, 128, 0, 255, 255]);

  const wake = jest.fn();
  stage.watch(wake);
  stage.setLook(0, { color: '#FF8000', travel: 1 });
  stage.setGlows(stage.house.storeys[0]!, 0, []);
  expect(wake).not.toHaveBeenCalled();
});

it('leaves the camera where the user put it when a panel changes size', () => {
  const stage = setStage(TWO_ROOMS);
  stage.steer((rig) => rig.zoom(2));
  const chosen = stage.getFreePose();
  stage.setFrame({ ...PHONE, bottom: 400 });
  expect(stage.rig.goal).toEqual(chosen);
});
