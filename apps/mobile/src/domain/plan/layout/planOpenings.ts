import type { AccessoryInfo } from '../../accessory/accessory.typings';
import { advance, direction, distance, roundPoint } from '../../geometry/vector';
import { groupBy } from '../groupBy';
import type { Opening } from '../plan.schema';
import { getWantedOpening } from '../placing/wantedOpening';
import type { RoomUse } from '../roomName';
import { findStretches } from './findStretches';
import type { Cell, Stretch } from './layout.typings';

export type OpeningSketch = Pick<Opening, 'kind' | 'a' | 'b' | 'flipped'>;

const WIDTH_M: Record<Opening['kind'], number> = {
  door: 0.85,
  passage: 1.3,
  window: 1.5,
  garage: 2.5,
};
const CORNER_M = 0.2;
const LEAST_SLOT_M = 1.2;

/** How unwelcome it is to walk through a room on the way to another. */
const THROUGH_COST: Record<RoomUse, number> = {
  hall: 0,
  living: 1,
  dining: 2,
  kitchen: 3,
  other: 4,
  study: 5,
  bed: 6,
  store: 7,
  garage: 7,
  bath: 9,
  outdoor: 12,
};

const OPEN_PLAN: readonly RoomUse[] = ['hall', 'living', 'dining', 'kitchen'];
const PRIVATE: readonly RoomUse[] = ['bed', 'bath', 'study', 'store', 'outdoor'];

const lengthOf = ({ a, b }: Stretch) => distance(a, b);
const isIndoors = (cell: Cell | null) => cell !== null && cell.use !== 'outdoor';

/** Joins every room to the rest through the most public neighbour (Kruskal's spanning tree). */
function chooseDoorways(stretches: Stretch[]): Stretch[] {
  const costOf = (cell: Cell | null) => (cell ? THROUGH_COST[cell.use] : Infinity);
  const rank = (stretch: Stretch) =>
    costOf(stretch.beyond) * 3 + costOf(stretch.cell) - lengthOf(stretch) / 100;
  const parents = new Map<Cell, Cell>();
  function rootOf(cell: Cell): Cell {
    let root = cell;
    while (parents.has(root)) root = parents.get(root)!;
    if (root !== cell) parents.set(cell, root);
    return root;
  }
  const shared = stretches.filter(
    (item) => isIndoors(item.beyond) && lengthOf(item) >= LEAST_SLOT_M,
  );
  const [inner = [], outer = []] = [true, false].map((indoors) =>
    shared.filter(({ cell }) => isIndoors(cell) === indoors).sort((p, q) => rank(p) - rank(q)),
  );
  return [...inner, ...outer].filter(({ cell, beyond }) => {
    const [own, other] = [rootOf(cell), rootOf(beyond!)];
    if (own !== other) parents.set(own, other);
    return own !== other;
  });
}

function countWanted(accessories: AccessoryInfo[], kind: Opening['kind']): number {
  const wishes = accessories.flatMap((item) => getWantedOpening(item) ?? []);
  const byRole = groupBy(
    wishes.filter((wish) => wish.kind === kind),
    (wish) => wish.role,
  );
  return Math.max(0, ...[...byRole.values()].map((group) => group.length));
}

/** Spaces openings evenly along a wall. A lone inner door goes by a corner, as real ones do. */
function spaceAlong(stretch: Stretch, kinds: Opening['kind'][]): OpeningSketch[] {
  const along = direction(stretch.a, stretch.b);
  const slot = lengthOf(stretch) / kinds.length;
  const isSmall = stretch.cell.use === 'bath' || stretch.cell.use === 'store';
  return kinds.map((kind, index) => {
    const wanted = kind === 'window' && isSmall ? WIDTH_M.door : WIDTH_M[kind];
    const width = Math.min(wanted, Math.max(slot - 2 * CORNER_M, slot * 0.6));
    const byCorner = kind === 'door' && kinds.length === 1 && isIndoors(stretch.beyond);
    const from = byCorner ? CORNER_M : slot * (index + 0.5) - width / 2;
    const a = roundPoint(advance(stretch.a, along, from));
    const b = roundPoint(advance(stretch.a, along, from + width));
    return { kind, a, b, flipped: !isIndoors(stretch.cell) };
  });
}

/** Doors between neighbours, a front door, windows, and an opening for each sensor and lock. */
export function planOpenings(cells: Cell[], isEntryFloor: boolean): OpeningSketch[] {
  const stretches = findStretches(cells);
  const byCell = groupBy(stretches, (stretch) => stretch.cell);
  // A shared wall is booked from one side only, so that its openings are spaced together.
  const booked = new Map<Stretch, Opening['kind'][]>();
  const twinOf = ({ cell, beyond }: Stretch) =>
    beyond ? byCell.get(beyond)?.find((other) => other.beyond === cell) : undefined;
  const sideOf = (stretch: Stretch) => {
    const twin = twinOf(stretch);
    return twin && booked.has(twin) ? twin : stretch;
  };
  const kindsOn = (stretch: Stretch) => booked.get(sideOf(stretch)) ?? [];
  const book = (stretch: Stretch, kind: Opening['kind']) =>
    booked.set(sideOf(stretch), [...kindsOn(stretch), kind]);
  const slotOn = (stretch: Stretch) => lengthOf(stretch) / (kindsOn(stretch).length + 1);
  const roomiest = (options: Stretch[]) => [...options].sort((p, q) => slotOn(q) - slotOn(p))[0];

  for (const stretch of chooseDoorways(stretches)) {
    const isOpenPlan = [stretch.cell, stretch.beyond!].every(({ use }) => OPEN_PLAN.includes(use));
    book(stretch, isOpenPlan ? 'passage' : 'door');
  }

  const isOuter = ({ cell, beyond }: Stretch) => isIndoors(cell) !== isIndoors(beyond);
  const [front] = stretches
    .filter((side) => isIndoors(side.cell) && !side.beyond && lengthOf(side) >= LEAST_SLOT_M)
    .sort((p, q) => THROUGH_COST[p.cell.use] - THROUGH_COST[q.cell.use]);
  if (isEntryFloor && front) book(front, 'door');

  for (const [cell, sides] of byCell) {
    const outer = sides.filter(isOuter);
    const walled = sides.filter((side) => isIndoors(cell) || isIndoors(side.beyond));
    const count = (options: Stretch[], kind: Opening['kind']) =>
      options.flatMap(kindsOn).filter((other) => other === kind).length;
    function provide(kind: Opening['kind'], missing: number) {
      for (let left = missing; left > 0; left--) {
        const outermost = roomiest(outer);
        const stretch =
          outermost && slotOn(outermost) >= LEAST_SLOT_M ? outermost : roomiest(walled);
        if (stretch) book(stretch, kind);
      }
    }

    const hasGarageDoor = cell.use === 'garage' && outer.length > 0;
    provide('garage', Math.max(countWanted(cell.accessories, 'garage'), hasGarageDoor ? 1 : 0));
    const ownDoors = PRIVATE.includes(cell.use) ? sides.filter((side) => booked.has(side)) : [];
    const doors = isIndoors(cell) ? count([...new Set([...outer, ...ownDoors])], 'door') : 0;
    provide('door', countWanted(cell.accessories, 'door') - doors);
    if (isIndoors(cell) && cell.use !== 'garage') {
      for (const side of outer) {
        if (slotOn(side) >= 2) book(side, 'window');
        if (slotOn(side) >= 2.75) book(side, 'window');
      }
    }
    provide('window', countWanted(cell.accessories, 'window') - count(outer, 'window'));
  }
  return [...booked].flatMap(([stretch, kinds]) => spaceAlong(stretch, kinds));
}
