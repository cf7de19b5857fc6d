import fc from 'fast-check';

import {
  anyPlan,
  makeOpening,
  makePlacement,
  makePlan,
  makeRoom,
  rectangle,
  SEEDED,
  TWO_ROOMS,
} from '../plan/plan.fixture';
import { deriveFloor } from './deriveFloor';
import { deriveWallPieces } from './deriveWallPieces';
import { findRoomAt } from './findRoomAt';
import { intersectsItself, isInShapes, polygonArea, totalArea } from './polygon';
import { regionArea, regionOfRings, unite } from './region';
import { midpoint } from './vector';
import { INNER_WALL_M, OUTER_WALL_M } from './walls';

describe('deriveFloor', () => {
  it('makes one thin wall of a shared edge, and thicker outer walls', () => {
    const [door, window] = deriveFloor(TWO_ROOMS, 0).openings;
    expect(door).toMatchObject({ outward: null, roomIds: ['hall', 'kitchen'] });
    expect(door!.thickness).toBeCloseTo(INNER_WALL_M);
    expect(window).toMatchObject({ outward: { x: 0, y: -1 }, roomIds: ['kitchen'] });
    expect(window!.thickness).toBeCloseTo(OUTER_WALL_M);
  });

  it("fills the gap between rooms that are a wall's thickness apart, and no wider one", () => {
    const withGap = (gap: number) =>
      deriveFloor(
        makePlan({
          rooms: [makeRoom('a', rectangle(0, 0, 3, 3)), makeRoom('b', rectangle(3 + gap, 0, 3, 3))],
        }),
        0,
      );
    expect(withGap(0.4).footprint).toHaveLength(1);
    expect(isInShapes({ x: 3.2, y: 1 }, withGap(0.4).walls)).toBe(true);
    expect(withGap(1).footprint).toHaveLength(2);
  });

  it('gives outdoor rooms and trays no walls, but draws free walls', () => {
    const rooms = [
      makeRoom('garden', rectangle(0, 0, 3, 3), { kind: 'outdoor' }),
      makeRoom('tray', rectangle(5, 0, 3, 3), { kind: 'tray' }),
    ];
    expect(deriveFloor(makePlan({ rooms }), 0).walls).toEqual([]);
    const walls = [{ id: 'wall', floorLevel: 0, a: { x: 0, y: 1 }, b: { x: 3, y: 1 } }];
    expect(isInShapes({ x: 1, y: 1 }, deriveFloor(makePlan({ rooms, walls }), 0).walls)).toBe(true);
  });

  it('moves an opening into the wall beside it, and leaves out one with no wall', () => {
    const openings = [
      makeOpening('near', [4.3, 1, 4.2, 2]),
      makeOpening('stray', [2, 1.5, 2, 2.5]),
    ];
    const floor = deriveFloor({ ...TWO_ROOMS, openings }, 0);
    expect(floor.openings.map(({ opening }) => opening.id)).toEqual(['near']);
    expect(floor.openings[0]!.a.x).toBeCloseTo(4);
    expect(isInShapes({ x: 4, y: 1.5 }, floor.walls)).toBe(false);
  });

  it('gives the floor to the smaller of two overlapping rooms', () => {
    const rooms = [
      makeRoom('closet', rectangle(1, 1, 2, 2)),
      makeRoom('loft', rectangle(0, 0, 6, 6)),
    ];
    const floor = deriveFloor(makePlan({ rooms }), 0);
    expect(floor.rooms.map(({ area }) => area)).toEqual([32, 4]);
    expect(findRoomAt(floor, { x: 2, y: 2 })?.room.id).toBe('closet');
    expect(findRoomAt(floor, { x: 7, y: 2 })).toBeNull();
  });

  it('is recomputed only when its own floor is redrawn', () => {
    const floor = deriveFloor(TWO_ROOMS, 0);
    const upstairs = makeRoom('attic', rectangle(0, 0, 3, 3), { floorLevel: 1 });
    expect(deriveFloor(makePlan({ ...TWO_ROOMS, placements: [makePlacement('lamp')] }), 0)).toBe(
      floor,
    );
    expect(deriveFloor({ ...TWO_ROOMS, rooms: [...TWO_ROOMS.rooms, upstairs] }, 0)).toBe(floor);
    expect(deriveFloor({ ...TWO_ROOMS, openings: [] }, 0).openings).toEqual([]);
  });

  it('shares out the floor of any rooms exactly, with each centre in its own room', () => {
    fc.assert(
      fc.property(anyPlan, (plan) => {
        const floor = deriveFloor(plan, 0);
        const covered = regionArea(unite(regionOfRings(plan.rooms.map((room) => room.polygon))));
        expect(floor.rooms.reduce((sum, { area }) => sum + area, 0)).toBeCloseTo(covered, 1);
        for (const { room, centre } of floor.rooms.filter(({ clearance }) => clearance > 0.05)) {
          expect(findRoomAt(floor, centre)?.room).toBe(room);
        }
      }),
      SEEDED,
    );
  });

  it('puts every opening inside a wall and cuts it out', () => {
    fc.assert(
      fc.property(anyPlan, (plan) => {
        const floor = deriveFloor(plan, 0);
        for (const { a, b } of floor.openings) {
          for (const point of [a, midpoint(a, b), b])
            expect(isInShapes(point, floor.solidWalls)).toBe(true);
          expect(isInShapes(midpoint(a, b), floor.walls)).toBe(false);
        }
      }),
      SEEDED,
    );
  });
});

describe('deriveWallPieces', () => {
  it('faces each outer run out of the building', () => {
    const pieces = deriveWallPieces(deriveFloor({ ...TWO_ROOMS, openings: [] }, 0));
    expect(pieces.map(({ outward }) => outward && `${outward.x},${outward.y}`).sort()).toEqual([
      '-1,0',
      '0,-1',
      '0,1',
      '1,0',
      null,
    ]);
  });

  it('gives a shared wall the height of the taller room', () => {
    const rooms = [TWO_ROOMS.rooms[0]!, { ...TWO_ROOMS.rooms[1]!, heightM: 3.4 }];
    const pieces = deriveWallPieces(deriveFloor(makePlan({ rooms }), 0));
    expect(pieces.find(({ outward }) => outward === null)?.heightM).toBe(3.4);
    expect(pieces.find(({ outward }) => outward?.x === -1)?.heightM).toBe(2.7);
  });

  it('tiles the walls of any plan without overlap', () => {
    fc.assert(
      fc.property(anyPlan, (plan) => {
        const floor = deriveFloor(plan, 0);
        const outlines = deriveWallPieces(floor).map(({ outline }) => outline);
        const sum = outlines.reduce((area, outline) => area + polygonArea(outline), 0);
        expect(sum / totalArea(floor.solidWalls)).toBeCloseTo(1, 2);
        expect(regionArea(unite(regionOfRings(outlines))) / sum).toBeCloseTo(1, 2);
      }),
      SEEDED,
    );
  });
});

describe('intersectsItself', () => {
  const ring = (...xy: number[]) => xy.flatMap((x, at) => (at % 2 ? [] : { x, y: xy[at + 1]! }));

  it.each([
    ['a bow tie', ring(0, 0, 2, 2, 2, 0, 0, 2), true],
    ['a corner on another edge', ring(0, 0, 4, 0, 4, 4, 2, 0, 0, 4), true],
    ['three points in a line', ring(0, 0, 1, 0, 2, 0), true],
    ['a repeated corner', ring(0, 0, 2, 0, 2, 0, 0, 2), true],
    ['a triangle', ring(0, 0, 2, 0, 0, 2), false],
    ['an extra corner along an edge', ring(0, 0, 1, 0, 2, 0, 0, 2), false],
  ])('judges %s', (_, points, expected) => expect(intersectsItself(points)).toBe(expected));
});
