import { groupBy } from '@/domain/plan/groupBy';
import type { Point } from '@/domain/plan/plan.schema';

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
 * Merges markers until none stands within `reach` metres of another. They merge inside their room
 * first, and a room that is mostly clusters becomes one.
 */
export function clusterMarkers(spots: MarkerSpot[], reach: number): MarkerSpot[] {
  const inRooms = [...groupBy(spots, ({ roomId }) => roomId).values()].flatMap((own) => {
    const groups = gather(own, reach);
    const isPacked =
      own[0]?.roomId !== null && groups.length <= 4 && groups.length <= own.length / 2;
    return (isPacked ? [own] : groups).map((group) => merge(group, getMiddle(group)));
  });
  return gather(inRooms, reach).map((group) => merge(group, group[0] as MarkerSpot));
}
