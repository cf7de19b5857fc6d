import fc from 'fast-check';
import * as v from 'valibot';

import { boundsAround, boundsMeet } from '../geometry/bounds';
import { deriveFloor } from '../geometry/deriveFloor';
import { findRoomAt } from '../geometry/findRoomAt';
import { furnitureOutline, polygonArea } from '../geometry/polygon';
import { distance } from '../geometry/vector';
import { assignLevels } from './layout/assignLevels';
import { layOutRooms, type LayoutRequest } from './layOutRooms';
import { placeAll } from './placeAll';
import { getNameStrip } from './placing/nameStrip';
import {
  anyHome,
  makeInfo,
  makePlacement,
  makeRoom,
  PLACING,
  rectangle,
  SEEDED,
  TWO_ROOMS,
} from './plan.fixture';
import { floorplanSchema, type Floorplan } from './plan.schema';
import { resolveLinks } from './resolveLinks';
import { guessRoomUse } from './roomName';
import { findOutlineProblem } from './validateRoom';

const forAnyHome = (check: (plan: Floorplan, home: LayoutRequest) => void) =>
  fc.assert(
    fc.property(anyHome, (home) => check(layOutRooms(home), home)),
    { ...SEEDED, numRuns: 30 },
  );

const floorsOf = (plan: Floorplan) => plan.floors.map(({ level }) => deriveFloor(plan, level));

describe('layOutRooms', () => {
  it('draws each room once, valid and overlapping no other, in one building a floor', () => {
    forAnyHome((plan, home) => {
      expect(v.is(floorplanSchema, plan)).toBe(true);
      expect(plan.rooms.flatMap((room) => room.platformRoomId ?? []).sort()).toEqual(
        home.rooms.map(({ id }) => id).sort(),
      );
      for (const floor of floorsOf(plan)) {
        expect(floor.footprint.length).toBeLessThanOrEqual(1);
        for (const { room, area } of floor.rooms) {
          expect(findOutlineProblem(room.polygon)).toBeNull();
          expect(area).toBeCloseTo(polygonArea(room.polygon));
        }
      }
    });
  });

  it('lets one walk between all the indoor rooms of a floor', () => {
    forAnyHome((plan) => {
      for (const floor of floorsOf(plan)) {
        const indoors = floor.rooms
          .filter(({ room }) => room.kind === 'indoor')
          .map(({ room }) => room.id);
        const ways = floor.openings.filter(({ opening }) => opening.kind !== 'window');
        const reached = new Set(indoors.slice(0, 1));
        for (const id of reached) {
          for (const way of ways.filter(({ roomIds }) => roomIds.includes(id)))
            way.roomIds.forEach((next) => reached.add(next));
        }
        expect(indoors.filter((id) => !reached.has(id))).toEqual([]);
      }
    });
  });

  it('places every accessory in its room, apart from the others and off the name', () => {
    forAnyHome((plan, home) => {
      expect(plan.placements).toHaveLength(home.accessories.length);
      for (const spot of plan.placements) {
        const { room, bounds } = findRoomAt(deriveFloor(plan, spot.floorLevel), spot)!;
        const accessory = home.accessories.find(({ id }) => id === spot.accessoryId)!;
        expect([room.id, room.platformRoomId]).toEqual([spot.roomId, accessory.roomPlatformId]);
        expect(boundsMeet(getNameStrip(bounds), boundsAround(spot, 0.2))).toBe(false);
        const others = plan.placements.filter(
          (other) => other !== spot && other.floorLevel === spot.floorLevel,
        );
        expect(Math.min(...others.map((other) => distance(other, spot)))).toBeGreaterThan(1.2);
      }
    });
  });

  it('gives each indoor door or window sensor an opening of its kind in its room', () => {
    forAnyHome((plan, home) => {
      const links = resolveLinks(plan, home.accessories);
      const openings = floorsOf(plan).flatMap((floor) => floor.openings);
      for (const { id, kind, roomPlatformId } of home.accessories) {
        const room = plan.rooms.find((item) => item.platformRoomId === roomPlatformId);
        if (room?.kind !== 'indoor' || (kind !== 'door' && kind !== 'window')) continue;
        const found = openings.find(({ opening }) => links.get(opening.id)?.contactId === id);
        expect(found?.opening.kind).toBe(kind);
        expect(found?.roomIds).toContain(room.id);
      }
    });
  });

  it('keeps each piece of furniture within one room', () => {
    forAnyHome((plan) => {
      for (const floor of floorsOf(plan)) {
        for (const item of floor.furniture) {
          const rooms = furnitureOutline(item).map((corner) => findRoomAt(floor, corner));
          expect([...new Set(rooms)]).toEqual([findRoomAt(floor, item)]);
        }
      }
    });
  });

  it('makes trays the whole map of a hub with no rooms, and hides auxiliary accessories', () => {
    const screen = { ...makeInfo('screen', 'light'), traits: { auxiliary: true as const } };
    const accessories = [makeInfo('lamp', 'light'), makeInfo('plug', 'outlet'), screen];
    const plan = layOutRooms({ ...PLACING, homeId: 'home', floors: [], rooms: [], accessories });
    expect(plan.rooms.map(({ name, kind }) => [name, kind])).toEqual([
      ['Lights', 'tray'],
      ['Outlets', 'tray'],
    ]);
    expect(plan.placements.filter((spot) => spot.hidden).map((spot) => spot.accessoryId)).toEqual([
      'screen',
    ]);
  });

  it('finds levels for floors that have none', () => {
    const floors = ['Upstairs', 'Piano terra', 'Basement'].map((name) => ({
      id: name,
      name,
      level: null,
    }));
    expect(Object.fromEntries(assignLevels(floors))).toEqual({
      Upstairs: 1,
      'Piano terra': 0,
      Basement: -1,
    });
  });

  it.each([
    ['Camera da letto', 'bed'],
    ['Master bathroom', 'bath'],
    ['Sala da pranzo', 'dining'],
    ['TERRAZZA', 'outdoor'],
    ['Back yard', 'outdoor'],
    ['Garden room', 'living'],
    ['Kindergarten', 'other'],
  ])('takes %s for %s', (name, use) => expect(guessRoomUse(name)).toBe(use));
});

describe('placeAll', () => {
  const lamps = ['a', 'b'].map((id) => makeInfo(id, 'light', 'hall'));

  it('moves nothing that is placed, and returns the same plan when nothing is left', () => {
    const spot = makePlacement('a', { roomId: 'hall', x: 2, y: 2 });
    const plan = placeAll({ ...TWO_ROOMS, placements: [spot] }, lamps, PLACING);
    expect(plan.placements[0]).toBe(spot);
    expect(distance(plan.placements[1]!, spot)).toBeGreaterThan(1.3);
    expect(placeAll(plan, lamps, PLACING)).toBe(plan);
  });

  it('links a sensor to a free opening, and draws no new one', () => {
    const sensors = ['left', 'right'].map((id) => makeInfo(id, 'window', 'kitchen'));
    const plan = placeAll(TWO_ROOMS, sensors, PLACING);
    expect(plan.openings).toHaveLength(2);
    expect(resolveLinks(plan, sensors).get('window')?.contactId).toBe('left');
  });

  it('takes an accessory out of its tray once its room is drawn', () => {
    const lamp = [makeInfo('lamp', 'light', 'study')];
    const parked = placeAll(TWO_ROOMS, lamp, PLACING);
    expect(parked.placements[0]!.roomId).toBe('tray-light');
    const rooms = [...parked.rooms, makeRoom('study', rectangle(9, 0, 3, 4))];
    const plan = placeAll({ ...parked, rooms }, lamp, PLACING);
    expect(plan.placements.map((spot) => spot.roomId)).toEqual(['study']);
    expect(plan.rooms.some((room) => room.kind === 'tray')).toBe(false);
  });
});
