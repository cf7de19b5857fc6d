import type { Bounds } from '../../geometry/geometry.typings';
import type { RoomUse } from '../roomName';
import type { Cell, RoomBrief } from './layout.typings';
import { sliceBox, sumAreas, toStep } from './sliceBox';

/** Arrangements are tried until this many pairs of rooms have been compared. */
const EFFORT = 40_000;
const MOST_TRIES = 300;
const DOORWAY_M = 1.4;
const NARROWEST_M = 2.25;
const BAY_M = 1;

const PASSED_THROUGH: readonly RoomUse[] = ['hall', 'living', 'dining'];
const NEEDS_NO_WINDOW: readonly RoomUse[] = ['hall', 'store'];

/** Park and Miller's generator, so that one home always gets the same plan. */
function makeRandom() {
  let state = 2027;
  return () => (state = (state * 16807) % 2147483647) / 2147483647;
}

function canShareDoor(p: Bounds, q: Bounds): boolean {
  const alongX = Math.min(p.x + p.width, q.x + q.width) - Math.max(p.x, q.x);
  const alongY = Math.min(p.y + p.height, q.y + q.height) - Math.max(p.y, q.y);
  return Math.min(alongX, alongY) === 0 && Math.max(alongX, alongY) >= DOORWAY_M;
}

/** How far a room is from what one expects of it in a real house. */
function rateRoom({ box, use }: Cell, cells: Cell[], house: Bounds): number {
  const short = Math.min(box.width, box.height);
  const stretch = Math.max(box.width, box.height) / short;
  const beside = cells.filter((other) => canShareDoor(box, other.box)).map((other) => other.use);
  const isAtBottom = box.y + box.height === house.y + house.height;
  const isOutermost =
    isAtBottom ||
    box.x === house.x ||
    box.y === house.y ||
    box.x + box.width === house.x + house.width;

  let cost = Math.max(0, stretch - (use === 'hall' ? 2.6 : 1.35)) * 3;
  cost += Math.max(0, NARROWEST_M - short) * 8;
  if (!isOutermost) cost += NEEDS_NO_WINDOW.includes(use) ? 1.5 : 5;
  if (use !== 'hall' && !beside.includes('hall')) cost += 1;
  if (!beside.some((other) => PASSED_THROUGH.includes(other))) cost += 2;
  if (use === 'kitchen' && !beside.includes('living') && !beside.includes('dining')) cost += 2;
  if (use === 'dining' && !beside.includes('kitchen')) cost += 2;
  // Gardens and balconies lie along the bottom.
  if (use === 'living' && !isAtBottom) cost += 0.5;
  if ((use === 'garage' || use === 'hall') && isAtBottom) cost += 1;
  return cost;
}

/** Fills a footprint with rooms, keeping the most house-like of many arrangements. */
export function arrangeRooms(house: Bounds, briefs: RoomBrief[]): Cell[] {
  const random = makeRandom();
  const tries = Math.min(MOST_TRIES, Math.floor(EFFORT / briefs.length ** 2));
  let best = sliceBox(
    house,
    [...briefs].sort((p, q) => q.area - p.area),
  );
  if (tries === 0) return best;

  const rate = (cells: Cell[]) =>
    cells.reduce((sum, cell) => sum + rateRoom(cell, cells, house), 0);
  let leastCost = rate(best);
  for (let attempt = 0; attempt < tries; attempt++) {
    const shuffled = briefs
      .map((brief) => ({ brief, key: random() }))
      .sort((p, q) => p.key - q.key)
      .map(({ brief }) => brief);
    const cells = sliceBox(house, shuffled, () => 0.3 + 0.4 * random());
    const cost = rate(cells);
    if (cost < leastCost) [best, leastCost] = [cells, cost];
  }
  return best;
}

/** Lets the largest room of the top row stand out, so that the house is not a plain box. */
export function addBay(house: Bounds, cells: Cell[]): Cell[] {
  const topRow = cells.filter(({ box }) => box.y === house.y).sort((p, q) => q.area - p.area);
  if (cells.length < 4 || topRow.length < 2) return cells;
  return cells.map((cell) =>
    cell === topRow[0]
      ? { ...cell, box: { ...cell.box, y: cell.box.y - BAY_M, height: cell.box.height + BAY_M } }
      : cell,
  );
}

/** Gardens and balconies, side by side along the bottom of the house. */
export function arrangeOutdoors(house: Bounds, briefs: RoomBrief[]): Cell[] {
  if (briefs.length === 0) return [];
  const area = sumAreas(briefs);
  const natural = toStep(Math.sqrt(area * 2.4 * briefs.length));
  const fillsWidth = house.width > 0 && natural > house.width * 0.75;
  const width = fillsWidth ? house.width : natural;
  const height = Math.max(toStep(area / width), 2.5);
  return sliceBox({ x: house.x, y: house.y + house.height, width, height }, briefs);
}
