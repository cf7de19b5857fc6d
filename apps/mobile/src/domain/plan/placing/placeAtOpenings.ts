import type { AccessoryInfo } from '../../accessory/accessory.typings';
import { boundsAround, boundsMeet } from '../../geometry/bounds';
import type { OpeningGeometry, RoomGeometry } from '../../geometry/geometry.typings';
import { distanceToEdges, edgesOf, isInShapes, ringsOf } from '../../geometry/polygon';
import {
  advance,
  direction,
  distance,
  midpoint,
  roundPoint,
  turnRight,
} from '../../geometry/vector';
import { foldText } from '../../text/foldText';
import type { Point } from '../plan.schema';
import type { OpeningLinks } from '../resolveLinks';
import { getNameStrip } from './nameStrip';
import { MARKER_M } from './spreadPoints';
import { getWantedOpening, type WantedOpening } from './wantedOpening';

/** Who holds each role at each opening, by opening id. */
export type Holders = Map<string, Partial<OpeningLinks> & { shade?: string }>;

const FROM_WALL_M = 0.7;
/** Steps along the wall from the middle of an opening, best first. */
const SIDESTEPS_M = [0, 0.5, -0.5, 1, -1, 1.5, -1.5];
const ROLE_ORDER: WantedOpening['role'][] = ['contactId', 'lockId', 'shade'];

function findSpotBeside(opening: OpeningGeometry, room: RoomGeometry, taken: Point[]) {
  const along = direction(opening.a, opening.b);
  const middle = midpoint(opening.a, opening.b);
  const edges = ringsOf(room.shapes).flatMap(edgesOf);
  const nameStrip = getNameStrip(room.bounds);
  const near = taken.filter((other) => distance(other, middle) < 3 * MARKER_M);
  const gapAt = (point: Point) =>
    Math.min(MARKER_M, ...near.map((other) => distance(other, point)));

  const [best] = [FROM_WALL_M, 2 * FROM_WALL_M]
    .flatMap((depth) =>
      SIDESTEPS_M.flatMap((step) =>
        [depth, -depth].map((side) =>
          advance(advance(middle, along, step), turnRight(along), side),
        ),
      ),
    )
    .filter(
      (point) =>
        isInShapes(point, room.shapes) &&
        distanceToEdges(point, edges) > FROM_WALL_M * 0.8 &&
        !boundsMeet(nameStrip, boundsAround(point, MARKER_M / 3)),
    )
    .map((point) => ({ point, gap: gapAt(point) }))
    .sort((p, q) => q.gap - p.gap);
  return best && best.gap > MARKER_M * 0.95 ? roundPoint(best.point) : null;
}

function countSharedWords(name: string, other: string): number {
  const words = new Set(foldText(other).split(' '));
  return foldText(name)
    .split(' ')
    .filter((word) => words.has(word)).length;
}

interface RoomOpenings {
  room: RoomGeometry;
  /** Those in its walls. */
  openings: OpeningGeometry[];
  /** Gains the accessories that are given an opening. */
  holders: Holders;
  /** Markers to keep clear of. Gains the new ones. */
  taken: Point[];
}

/**
 * Gives sensors, locks and blinds each a free opening of their kind, outer ones first, and returns
 * a spot beside it for those that find one. A lock joins the sensor whose name is most like its own.
 */
export function placeAtOpenings(
  accessories: AccessoryInfo[],
  { room, openings, holders, taken }: RoomOpenings,
): Map<string, Point> {
  const names = new Map(accessories.map(({ id, name }) => [id, name]));
  const spots = new Map<string, Point>();
  const wishes = accessories
    .flatMap((accessory) => {
      const wanted = getWantedOpening(accessory);
      return wanted ? { accessory, ...wanted } : [];
    })
    .sort((p, q) => ROLE_ORDER.indexOf(p.role) - ROLE_ORDER.indexOf(q.role));

  for (const { accessory, kind, role } of wishes) {
    const rate = ({ opening, outward, roomIds }: OpeningGeometry) => {
      const partner = names.get(holders.get(opening.id)?.contactId ?? '');
      const likeness = partner ? countSharedWords(accessory.name, partner) : 0;
      // The first room is the one that an unflipped door opens into.
      const exposure =
        (outward ? 10 : 0) - roomIds.length / 10 - roomIds.indexOf(room.room.id) / 20;
      // A blind goes where it need not share the spot with a sensor.
      return exposure + (role === 'shade' ? -Number(partner !== undefined) : likeness);
    };
    const holderOf = ({ opening }: OpeningGeometry) => holders.get(opening.id)?.[role];
    const choice =
      openings.find((item) => holderOf(item) === accessory.id) ??
      openings
        .filter((item) => item.opening.kind === kind && holderOf(item) === undefined)
        .map((item) => ({ item, score: rate(item) }))
        .sort((p, q) => q.score - p.score)[0]?.item;
    if (!choice) continue;

    const { id } = choice.opening;
    holders.set(id, { ...holders.get(id), [role]: accessory.id });
    const spot = findSpotBeside(choice, room, taken);
    if (!spot) continue;
    spots.set(accessory.id, spot);
    taken.push(spot);
  }
  return spots;
}
