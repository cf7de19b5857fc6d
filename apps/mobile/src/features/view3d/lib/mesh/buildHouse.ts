import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import type { FloorGeometry } from '@/domain/geometry/geometry.typings';
import { groupBy } from '@/domain/plan/groupBy';
import {
  DEFAULT_ROOM_HEIGHT_M,
  type Floor,
  type Floorplan,
  type Room,
} from '@/domain/plan/plan.schema';

import { addCover, hangCovers } from './buildCovers';
import { addFitting, getFittingRole } from './buildFittings';
import { addFurniture } from './buildFurniture';
import { addOpening } from './buildOpenings';
import { addRailings, addRoomFloor, addSlab } from './buildShell';
import { addWalls, listWalls } from './buildWalls';
import { createLightGrid } from './lightGrid';
import { PAINT } from './mesh.const';
import type { Fitting, House, OpeningSlots, Storey } from './mesh.typings';
import { MeshWriter } from './meshWriter';

interface StoreyParts {
  floor: Floor;
  geometry: FloorGeometry;
  fittings: Fitting[];
  /** The highest floor of several. */
  isTop: boolean;
  takeSlot(): number;
}

function buildStorey({ floor, geometry, fittings, isTop, takeSlot }: StoreyParts): Storey {
  const writers = { solid: new MeshWriter(), sheer: new MeshWriter() };
  const walls = listWalls(geometry);
  const height = walls.reduce((most, p) => Math.max(most, p.heightM), 0) || DEFAULT_ROOM_HEIGHT_M;
  // An opening that runs through a corner lies in several pieces of wall.
  const byOpening = new Map(walls.map(({ openingId, hole }) => [openingId, hole]));
  const holes = [...byOpening.values()].filter((hole) => hole !== null);

  // From the top down, so that the depth test spares most of the hidden surfaces.
  addWalls(writers.solid, walls);
  const openingSlots = new Map<string, OpeningSlots>();
  for (const item of holes) {
    const slots = { leaf: takeSlot(), pane: takeSlot() };
    openingSlots.set(item.opening.id, slots);
    addOpening(writers, item, slots);
  }
  const covers = fittings.filter(({ accessory }) => getFittingRole(accessory) === 'cover');
  for (const { cover, at } of hangCovers(holes, covers)) {
    addCover(writers.solid, cover, at);
  }
  for (const fitting of fittings) addFitting(writers, fitting);
  for (const item of geometry.furniture) addFurniture(writers.solid, item, isTop);
  if (floor.level > 0) addRailings(writers, geometry);
  const roomSlots = new Map(geometry.rooms.map(({ room }) => [room.id, takeSlot()]));
  for (const item of geometry.rooms) {
    addRoomFloor(writers.solid, item, roomSlots.get(item.room.id)!);
  }
  addSlab(writers.solid, geometry);

  const listCorners = (kind: Room['kind']) =>
    geometry.rooms.flatMap(({ room }) => (room.kind === kind ? room.polygon : []));
  const house = [
    ...geometry.solidWalls.flatMap((shape) => shape.outline),
    ...listCorners('outdoor'),
  ];
  const trayCorners = listCorners('tray');
  return {
    floor,
    geometry,
    height,
    outline: house.length > 0 ? house : trayCorners,
    trayCorners,
    solid: writers.solid.finish(),
    sheer: writers.sheer.finish(),
    grid: createLightGrid(geometry),
    roomSlots,
    openingSlots,
    fittings,
  };
}

/**
 * Two meshes for each floor. They follow from the plan and from what the accessories are, never
 * from their state: whatever can change reads its look from a slot.
 */
export function buildHouse(
  plan: Floorplan,
  accessories: ReadonlyMap<string, AccessoryInfo>,
): House {
  let slotCount = Object.keys(PAINT).length;
  const takeSlot = () => slotCount++;
  const placements = groupBy(plan.placements, (spot) => spot.floorLevel);
  const floors = plan.floors.filter(({ level }) => deriveFloor(plan, level).rooms.length > 0);

  const storeys = floors.map((floor, index) => {
    const fittings = (placements.get(floor.level) ?? []).flatMap((spot) => {
      const accessory = accessories.get(spot.accessoryId);
      if (!accessory || spot.hidden || !getFittingRole(accessory)) return [];
      return { accessory, x: spot.x, y: spot.y, roomId: spot.roomId, slot: takeSlot() };
    });
    const isTop = index > 0 && index === floors.length - 1;
    return buildStorey({
      floor,
      geometry: deriveFloor(plan, floor.level),
      fittings,
      isTop,
      takeSlot,
    });
  });
  return { storeys, slotCount };
}
