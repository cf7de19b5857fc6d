import type { AccessoryInfo } from '../accessory/accessory.typings';
import { boundsOf, cornersOf } from '../geometry/bounds';
import { indexByBox } from '../geometry/boxIndex';
import type { Bounds } from '../geometry/geometry.typings';
import type { PlatformRoom, PlatformRooms } from '../home/home.typings';
import { createEmptyPlan, type NewId } from './createEmptyPlan';
import { fitGrid } from './fitGrid';
import { groupBy } from './groupBy';
import { addBay, arrangeOutdoors, arrangeRooms } from './layout/arrangeRooms';
import { assignLevels } from './layout/assignLevels';
import { furnishRoom } from './layout/furnishRoom';
import type { Cell, RoomBrief } from './layout/layout.typings';
import { planOpenings } from './layout/planOpenings';
import { MARKER_AREA_M2, sumAreas, toStep } from './layout/sliceBox';
import { placeAll, type PlacingOptions } from './placeAll';
import { getWantedOpening } from './placing/wantedOpening';
import { DEFAULT_ROOM_HEIGHT_M, type Floorplan, type Room } from './plan.schema';
import { fitName, guessRoomUse, type RoomUse } from './roomName';

export interface LayoutRequest extends PlatformRooms, PlacingOptions {
  /** The home that the plan is for. */
  homeId: string;
  /** All that the platform offers. */
  accessories: readonly AccessoryInfo[];
}

const USUAL_AREA_M2: Record<RoomUse, number> = {
  living: 27,
  garage: 20,
  outdoor: 16,
  kitchen: 16,
  bed: 16,
  dining: 15,
  other: 13,
  hall: 13,
  study: 12,
  bath: 8,
  store: 7,
};

/** What a room's name and the margin along its walls take up. */
const SPARE_AREA_M2 = 5.5;
const ORIGIN = { x: 2, y: 2 };

function makeBrief(source: PlatformRoom, accessories: AccessoryInfo[] = []): RoomBrief {
  const use = guessRoomUse(source.name);
  // A marker that is tied to an opening is off the grid of the others, and takes more room.
  const markers = accessories.length + accessories.filter(getWantedOpening).length;
  const area = Math.max(USUAL_AREA_M2[use], SPARE_AREA_M2 + markers * MARKER_AREA_M2);
  return { source, use, area, accessories };
}

/** Floors share one footprint, so that they stack. A much smaller one takes a part of it. */
function sizeFootprint(area: number, largestArea: number): Bounds {
  if (area === 0) return { ...ORIGIN, width: 0, height: 0 };
  const fullWidth = toStep(Math.sqrt(largestArea * 1.1));
  const covered = area > largestArea * 0.6 ? largestArea : area;
  const width = covered < fullWidth * 3.5 ? toStep(Math.sqrt(covered * 1.1)) : fullWidth;
  return { ...ORIGIN, width, height: toStep(covered / width) };
}

const isIndoors = ({ use }: RoomBrief) => use !== 'outdoor';

function arrangeFloor(briefs: RoomBrief[], largestArea: number, isEntryFloor: boolean): Cell[] {
  const indoors = briefs.filter(isIndoors);
  const house = sizeFootprint(sumAreas(indoors), largestArea);
  const cells = arrangeRooms(house, indoors);
  const outdoors = arrangeOutdoors(
    house,
    briefs.filter((brief) => !isIndoors(brief)),
  );
  return [...(isEntryFloor ? addBay(house, cells) : cells), ...outdoors];
}

function toRoom(cell: Cell, floorLevel: number, newId: NewId): Room {
  return {
    id: newId(),
    platformRoomId: cell.source.id,
    name: fitName(cell.source.name) || fitName(cell.source.id),
    polygon: cornersOf(cell.box),
    floorLevel,
    heightM: DEFAULT_ROOM_HEIGHT_M,
    kind: isIndoors(cell) ? 'indoor' : 'outdoor',
  };
}

/** A first plan from what the platform knows: a likely house, with every accessory placed. */
export function layOutRooms(request: LayoutRequest): Floorplan {
  const { homeId, floors, rooms, accessories, newId, now } = request;
  const levels = assignLevels(floors);
  const shown = groupBy(
    accessories.filter(({ traits }) => !traits.auxiliary),
    (accessory) => accessory.roomPlatformId,
  );
  const storeys = [
    ...groupBy(
      rooms.map((room) => makeBrief(room, shown.get(room.id))),
      ({ source }) => levels.get(source.floorId ?? '') ?? 0,
    ),
  ].sort(([p], [q]) => p - q);
  const largestArea = Math.max(...storeys.map(([, briefs]) => sumAreas(briefs.filter(isIndoors))));
  const entryLevel = (storeys.find(([level]) => level >= 0) ?? storeys[storeys.length - 1])?.[0];

  const plan = createEmptyPlan(homeId, newId, now);
  if (storeys.length > 0) plan.floors = [];
  for (const [floorLevel, briefs] of storeys) {
    const cells = arrangeFloor(briefs, largestArea, floorLevel === entryLevel);
    const openings = planOpenings(cells, floorLevel === entryLevel);
    const searchOpenings = indexByBox(openings, ({ a, b }) => boundsOf([a, b]));
    const furniture = cells.flatMap((cell) =>
      furnishRoom(cell, searchOpenings(cell.box), storeys.length > 1),
    );
    const floor = floors.find(({ id }) => levels.get(id) === floorLevel);
    const bySource = new Map(cells.map((cell) => [cell.source, cell]));

    plan.floors.push({ level: floorLevel, name: fitName(floor?.name ?? '') || null });
    plan.rooms.push(
      ...briefs.map(({ source }) => toRoom(bySource.get(source)!, floorLevel, newId)),
    );
    plan.openings.push(
      ...openings.map((item) => ({ id: newId(), floorLevel, ...item, links: null })),
    );
    plan.furniture.push(...furniture.map((item) => ({ id: newId(), floorLevel, ...item })));
  }
  return fitGrid(placeAll(plan, accessories, request));
}
