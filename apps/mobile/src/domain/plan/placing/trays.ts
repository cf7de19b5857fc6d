import { ACCESSORY_TYPES } from '../../accessory/accessory.typings';
import type { AccessoryInfo, AccessoryType } from '../../accessory/accessory.typings';
import { boundsOf, cornersOf, padBounds } from '../../geometry/bounds';
import { groupBy } from '../groupBy';
import { sliceBox, sumAreas, toStep } from '../layout/sliceBox';
import { DEFAULT_ROOM_HEIGHT_M, type Floorplan, type Room } from '../plan.schema';
import { fitName } from '../roomName';
import { NAME_STRIP_M } from './nameStrip';

export type TrayNames = Record<AccessoryType, string>;

const CELL_M = 1.7;
const GUTTER_M = 0.25;
const FROM_HOUSE_M = 1;
const LEAST_SIDE_M = 2.5;
const LEAST_DEPTH_M = 3.75;

/** A plan has one tray for each type, so its id can say which. */
export const getTrayId = (type: AccessoryType) => `tray-${type}`;

/** The ground floor, or the one nearest to it. */
export function getMainLevel({ floors }: Pick<Floorplan, 'floors'>): number {
  const levels = floors.map(({ level }) => level).sort((p, q) => p - q);
  return levels.find((level) => level >= 0) ?? levels.pop() ?? 0;
}

function measureTray(count: number): number {
  const side = Math.max(LEAST_SIDE_M, Math.sqrt(count) * CELL_M) + 2 * GUTTER_M;
  return side * (side + NAME_STRIP_M);
}

/** Adds the trays that these accessories need and the plan lacks, below all that is drawn. */
export function addTrays(
  plan: Floorplan,
  accessories: AccessoryInfo[],
  names: TrayNames,
): Floorplan {
  const byType = groupBy(accessories, (accessory) => accessory.type);
  const roomIds = new Set(plan.rooms.map((room) => room.id));
  const wanted = ACCESSORY_TYPES.filter(
    (type) => byType.has(type) && !roomIds.has(getTrayId(type)),
  );
  if (wanted.length === 0) return plan;

  const floorLevel = getMainLevel(plan);
  const drawn = boundsOf(
    plan.rooms.filter((room) => room.floorLevel === floorLevel).flatMap((room) => room.polygon),
  );
  const items = wanted.map((type) => ({ type, area: measureTray(byType.get(type)!.length) }));
  // A small tray beside a far larger one would be cut as a thin strip.
  const leastArea = Math.sqrt(sumAreas(items)) * LEAST_SIDE_M * 0.6;
  const trays = items.map((item) => ({ ...item, area: Math.max(item.area, leastArea) }));
  const area = sumAreas(trays);
  // As wide as it and the house are deep together, so that the house shrinks least on screen.
  const depth = drawn.height + FROM_HOUSE_M;
  const squareWidth = (depth + Math.sqrt(depth ** 2 + 4 * area)) / 2;
  const width = toStep(
    Math.min(Math.max(squareWidth, drawn.width + 2 * GUTTER_M), area / LEAST_DEPTH_M),
  );
  const shelf = {
    x: toStep(drawn.x + (drawn.width - width) / 2),
    y: toStep(drawn.y + drawn.height + FROM_HOUSE_M),
    width,
    height: toStep(area / width),
  };

  const rooms = sliceBox(shelf, trays).map(({ type, box }): Room => ({
    id: getTrayId(type),
    platformRoomId: null,
    name: fitName(names[type]),
    polygon: cornersOf(padBounds(box, -GUTTER_M)),
    floorLevel,
    heightM: DEFAULT_ROOM_HEIGHT_M,
    kind: 'tray',
  }));
  return { ...plan, rooms: [...plan.rooms, ...rooms] };
}

/** A tray lasts only as long as it holds something. */
export function removeEmptyTrays(plan: Floorplan): Floorplan {
  const used = new Set(plan.placements.map((spot) => spot.roomId));
  const rooms = plan.rooms.filter((room) => room.kind !== 'tray' || used.has(room.id));
  return rooms.length === plan.rooms.length ? plan : { ...plan, rooms };
}
