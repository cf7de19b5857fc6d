import fc from 'fast-check';

import { isInPolygon } from '@/domain/geometry/polygon';
import { layOutRooms } from '@/domain/plan/layOutRooms';
import {
  anyHome,
  anyPlan,
  makeInfo,
  makePlacement,
  makePlan,
  makeRoom,
  rectangle,
  SEEDED,
  TWO_ROOMS,
} from '@/domain/plan/plan.fixture';
import { FURNITURE_KINDS, type Floorplan } from '@/domain/plan/plan.schema';

import { buildHouse } from './buildHouse';
import { listWalls } from './buildWalls';
import { paintRoomLight } from './lightGrid';
import { PAINT } from './mesh.const';
import {
  expectOpeningsInWalls,
  expectSoundMeshes,
  expectTrueFloors,
  listTriangles,
} from './mesh.fixture';

const build = (plan: Floorplan) => buildHouse(plan, new Map()).storeys[0]!;
const listHoles = (plan: Floorplan) =>
  listWalls(build(plan).geometry).flatMap(({ hole }) => hole ?? []);

function checkHouse({ storeys, slotCount }: ReturnType<typeof buildHouse>) {
  for (const storey of storeys) {
    expectSoundMeshes(storey, slotCount);
    expectTrueFloors(storey);
    expectOpeningsInWalls(storey);
  }
}

describe('meshes are finite and face outwards, with true floors and openings in their walls', () => {
  it('for rooms at any angle, concave, overlapping or apart', () => {
    fc.assert(
      fc.property(anyPlan, (plan) => checkHouse(buildHouse(plan, new Map()))),
      SEEDED,
    );
  });

  it('for a home that was laid out and furnished automatically', () => {
    const check = fc.property(anyHome, (home) => {
      const byId = new Map(home.accessories.map((item) => [item.id, item]));
      checkHouse(buildHouse(layOutRooms(home), byId));
    });
    fc.assert(check, { ...SEEDED, numRuns: 20 });
  });

  it('for furniture of any size and turn', () => {
    const size = fc.integer({ min: 1, max: 500 }).map((centimetres) => centimetres / 100);
    const piece = fc.record({
      kind: fc.constantFrom(...FURNITURE_KINDS),
      width: size,
      depth: size,
      rotationDeg: fc.integer({ min: 0, max: 359 }),
    });
    const check = fc.property(piece, (item) => {
      const furniture = [{ ...item, id: 'piece', floorLevel: 0, x: 2, y: 2 }];
      checkHouse(buildHouse({ ...TWO_ROOMS, furniture }, new Map()));
    });
    fc.assert(check, SEEDED);
  });
});

describe('walls', () => {
  function listTops(plan: Floorplan, x: number, y: number) {
    const caps: number[] = [PAINT.innerCap, PAINT.outerCap];
    const heights = listTriangles(build(plan).solid)
      .filter(({ slot }) => caps.includes(slot))
      .filter(({ corners }) =>
        isInPolygon(
          { x, y },
          corners.map(([u, , v]) => ({ x: u, y: v })),
        ),
      )
      .map(({ corners }) => Number(corners[0][1].toFixed(2)));
    return heights.sort();
  }

  it('leave a real hole: a sill and a lintel at a window, and a lintel alone at a door', () => {
    expect(listTops(TWO_ROOMS, 6.4, -0.02)).toEqual([0.85, 2.7]);
    expect(listTops(TWO_ROOMS, 4.01, 1.3)).toEqual([2.7]);
  });

  it('rise to the height of their own room', () => {
    const rooms = [TWO_ROOMS.rooms[0]!, { ...TWO_ROOMS.rooms[1]!, heightM: 3.5 }];
    expect(listTops({ ...TWO_ROOMS, rooms }, -0.02, 1.3)).toEqual([2.7]);
    expect(listTops({ ...TWO_ROOMS, rooms }, 9.02, 1.3)).toEqual([3.5]);
  });

  it('keep a lintel under a low ceiling', () => {
    const rooms = TWO_ROOMS.rooms.map((room) => ({ ...room, heightM: 1.8 }));
    const heads = listHoles({ ...TWO_ROOMS, rooms }).map(({ rise }) => rise[1]);
    expect(heads).toEqual([expect.closeTo(1.65), expect.closeTo(1.65)]);
  });

  it('stay low where they would hide a balcony', () => {
    const balcony = makeRoom('balcony', rectangle(5, -2, 4, 2), { kind: 'outdoor' });
    const listScreens = (plan: Floorplan) => listHoles(plan).map(({ wall }) => wall.isScreen);
    expect(listScreens(TWO_ROOMS)).toEqual([false, false]);
    expect(listScreens({ ...TWO_ROOMS, rooms: [...TWO_ROOMS.rooms, balcony] })).toEqual([
      false,
      true,
    ]);
  });

  it('are absent from a floor that is all outdoors', () => {
    const plan = makePlan({
      rooms: [makeRoom('yard', rectangle(0, 0, 4, 4), { kind: 'outdoor' })],
    });
    expect(listTriangles(build(plan).solid).some(({ slot }) => slot === PAINT.wall)).toBe(false);
  });
});

it('gives no body to a device that is hidden from the map', () => {
  const lamps = new Map(['shown', 'hidden'].map((id) => [id, makeInfo(id, 'light')]));
  const placements = [makePlacement('shown'), makePlacement('hidden', { hidden: true })];
  const { fittings } = buildHouse({ ...TWO_ROOMS, placements }, lamps).storeys[0]!;
  expect(fittings.map(({ accessory }) => accessory.id)).toEqual(['shown']);
});

it('lights a room in its lamp’s colour, most under the lamp, and not through the wall', () => {
  const { grid, geometry } = build(TWO_ROOMS);
  const hall = geometry.rooms.findIndex(({ room }) => room.id === 'hall');
  const read = (x: number, y: number) => {
    const [column, row] = [x - grid.x, y - grid.y].map((at) => Math.floor(at * grid.density));
    const start = (row! * grid.columns + column!) * 4;
    return [...grid.texels.slice(start, start + 3)];
  };
  paintRoomLight(grid, geometry.rooms[hall]!, hall, [{ x: 3.5, y: 3, light: [1, 0.5, 0] }]);
  expect(read(3.5, 3)).toEqual([expect.closeTo(172, -1), expect.closeTo(86, -1), 0]);
  expect(read(0.5, 0.5)[0]).toBeLessThan(86);
  expect(read(4.2, 3)).toEqual([0, 0, 0]);

  paintRoomLight(grid, geometry.rooms[hall]!, hall, []);
  expect(read(3.5, 3)).toEqual([0, 0, 0]);
});
