import type { Opening, Point } from '../plan/plan.schema';
import { boundsAround, boundsOf } from './bounds';
import { indexByBox } from './boxIndex';
import { findRoomAt } from './findRoomAt';
import type { OpeningGeometry, RoomGeometry, Segment, Shape } from './geometry.typings';
import { bandAround, edgesOf, ringsOf } from './polygon';
import {
  advance,
  cross,
  direction,
  distance,
  distanceToSegment,
  dot,
  midpoint,
  negate,
  subtract,
  turnRight,
} from './vector';

/** How far an opening may lie from the wall that it belongs in. */
const REACH_M = 0.5;
const THICKEST_WALL_M = 0.9;
const NARROWEST_M = 0.15;
/** The sine of the largest angle between an opening and its wall. */
const MOST_SKEW = 0.5;
/** The wall that is left at a corner, however wide the opening. */
const JAMB_M = 0.1;

interface Span {
  from: number;
  to: number;
}

/** The stretches of a line that lie in wall. Each face has its wall on its right. */
function findSpans(faces: Segment[], origin: Point, unit: Point): Span[] {
  const crossings = faces
    .flatMap(({ a, b }) => {
      const sideA = cross(unit, subtract(a, origin));
      const sideB = cross(unit, subtract(b, origin));
      if (sideA > 0 === sideB > 0) return [];
      const atA = dot(unit, subtract(a, origin));
      const atB = dot(unit, subtract(b, origin));
      return { at: atA + ((atB - atA) * sideA) / (sideA - sideB), enters: sideA > 0 };
    })
    .sort((p, q) => p.at - q.at);

  const spans: Span[] = [];
  let from = -Infinity;
  for (const { at, enters } of crossings) {
    if (enters) from = at;
    else spans.push({ from, to: at });
  }
  if (crossings[crossings.length - 1]?.enters !== false) spans.push({ from, to: Infinity });
  return spans;
}

const gapTo = ({ from, to }: Span) => Math.max(from, -to, 0);

/** The direction of the nearest wall face that runs roughly as the opening does. */
function findWallDirection(faces: Segment[], { a, b }: Segment): Point | null {
  const drawn = direction(a, b);
  const middle = midpoint(a, b);
  let best: Point | null = null;
  let leastCost = Infinity;
  for (const face of faces) {
    const along = direction(face.a, face.b);
    const skew = Math.abs(cross(along, drawn));
    const cost = distanceToSegment(middle, face.a, face.b) + skew;
    if (skew > MOST_SKEW || cost >= leastCost) continue;
    leastCost = cost;
    best = dot(along, drawn) < 0 ? negate(along) : along;
  }
  return best;
}

function fitInWall(faces: Segment[], opening: Segment): (Segment & { thickness: number }) | null {
  const along = findWallDirection(faces, opening);
  if (!along) return null;
  const across = turnRight(along);
  const middle = midpoint(opening.a, opening.b);
  const half = distance(opening.a, opening.b) / 2;

  // Probed in three places, as one of them may run down a wall that joins from the side.
  const [section] = [0, -half / 2, half / 2]
    .flatMap((offset) => findSpans(faces, advance(middle, along, offset), across))
    .filter((span) => span.to - span.from < THICKEST_WALL_M && gapTo(span) < REACH_M)
    .sort((p, q) => gapTo(p) - gapTo(q));
  if (!section) return null;

  const centre = advance(middle, across, (section.from + section.to) / 2);
  const [run] = findSpans(faces, centre, along).sort((p, q) => gapTo(p) - gapTo(q));
  if (!run) return null;
  const from = Math.max(-half, run.from + JAMB_M);
  const to = Math.min(half, run.to - JAMB_M);
  if (to - from < NARROWEST_M) return null;
  return {
    a: advance(centre, along, from),
    b: advance(centre, along, to),
    thickness: section.to - section.from,
  };
}

/** Moves each opening into the wall beside it. One with no wall near is left out. */
export function snapOpenings(
  openings: readonly Opening[],
  solidWalls: Shape[],
  rooms: RoomGeometry[],
): OpeningGeometry[] {
  if (openings.length === 0) return [];
  const search = indexByBox(ringsOf(solidWalls).flatMap(edgesOf), ({ a, b }) => boundsOf([a, b]));

  return openings.flatMap((opening) => {
    const radius = distance(opening.a, opening.b) / 2 + REACH_M + THICKEST_WALL_M;
    const fit = fitInWall(search(boundsAround(midpoint(opening.a, opening.b), radius)), opening);
    if (!fit) return [];

    const right = turnRight(direction(fit.a, fit.b));
    const roomOn = (side: Point) =>
      findRoomAt({ rooms }, advance(midpoint(fit.a, fit.b), side, fit.thickness / 2 + 0.1))?.room;
    const sides = [roomOn(right), roomOn(negate(right))];
    const [indoorsRight, indoorsLeft] = sides.map((room) => room?.kind === 'indoor');
    const outside = indoorsRight ? negate(right) : right;
    return {
      opening,
      ...fit,
      outward: indoorsRight === indoorsLeft ? null : outside,
      roomIds: [...new Set(sides.flatMap((room) => room?.id ?? []))],
    };
  });
}

/** What an opening takes out of its wall: a little deeper, as faces are seldom quite parallel. */
export const openingCut = (opening: OpeningGeometry) =>
  bandAround(opening, opening.thickness + 0.06);
