import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import { groupBy } from '@/domain/plan/groupBy';
import type { Point } from '@/domain/plan/plan.schema';

import { spreadMarkers } from './spreadMarkers';

export interface MarkerSpot extends Point {
  /** One accessory, or several for a cluster. */
  ids: string[];
  /** The drawn room that holds them all. Null if there is none. */
  roomId: string | null;
}

/** Each spot joins the nearest earlier one within reach, so the first of each group stand apart. */
function gather(spots: MarkerSpot[], reach: number): MarkerSpot[][] {
  const cells = new Map<string, MarkerSpot[][]>();
  const groups: MarkerSpot[][] = [];
  for (const spot of spots) {
    const column = Math.floor(spot.x / reach);
    const row = Math.floor(spot.y / reach);
    let nearest = { group: null as MarkerSpot[] | null, gap: reach };
    for (let cell = 0; cell < 9; cell++) {
      const key = `${column + (cell % 3) - 1},${row + Math.floor(cell / 3) - 1}`;
      for (const group of cells.get(key) ?? []) {
        const first = group[0] as MarkerSpot;
        const gap = Math.hypot(first.x - spot.x, first.y - spot.y);
        if (gap < nearest.gap) nearest = { group, gap };
      }
    }
    if (nearest.group) {
      nearest.group.push(spot);
    } else {
      const group = [spot];
      groups.push(group);
      cells.set(`${column},${row}`, [...(cells.get(`${column},${row}`) ?? []), group]);
    }
  }
  return groups;
}

function merge(group: MarkerSpot[], at: Point): MarkerSpot {
  const roomId = group[0]?.roomId ?? null;
  return {
    x: at.x,
    y: at.y,
    ids: group.flatMap(({ ids }) => ids),
    roomId: group.every((spot) => spot.roomId === roomId) ? roomId : null,
  };
}

function getMiddle(group: MarkerSpot[]): Point {
  const mean = (axis: 'x' | 'y') => group.reduce((sum, spot) => sum + spot[axis], 0) / group.length;
  return { x: mean('x'), y: mean('y') };
}

/**
 * Leaves no marker within `reach` metres of another. A room's markers are nudged apart if they
 * can be, else merged, and a room that is mostly clusters becomes one.
 */
export function clusterMarkers(
  spots: MarkerSpot[],
  reach: number,
  rooms: ReadonlyMap<string | null, Pick<RoomGeometry, 'bounds' | 'shapes'>>,
): MarkerSpot[] {
  const inRooms = [...groupBy(spots, ({ roomId }) => roomId)].flatMap(([roomId, own]) => {
    const room = rooms.get(roomId);
    const spread = room && spreadMarkers(own, room, reach);
    if (spread) return spread;
    const groups = gather(own, reach);
    const isPacked = room && groups.length <= 4 && groups.length <= own.length / 2;
    return (isPacked ? [own] : groups).map((group) => merge(group, getMiddle(group)));
  });
  return gather(inRooms, reach).map((group) => merge(group, group[0] as MarkerSpot));
}
