import {
  advance,
  direction,
  distance,
  distanceToSegment,
  dot,
  midpoint,
  negate,
  subtract,
  turnRight,
} from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';

import { FINISH } from './mesh.const';
import type { Brush, Fitting, Hole, Vec3 } from './mesh.typings';
import type { MeshWriter } from './meshWriter';
import { addBoard, lift } from './solids';

const AWNING_REACH_M = 1.5;
/** The share of a cover that still shows when it is drawn back. */
const GATHERED = 0.14;

/** The opening that each cover hangs at: the nearest of its room that has none of its kind yet. */
export function hangCovers(holes: readonly Hole[], covers: readonly Fitting[]) {
  const taken = new Set<string>();
  return covers.flatMap((cover) => {
    const { kind } = cover.accessory;
    const roomId = cover.roomId ?? '';
    const getCost = ({ a, b, opening }: Hole) =>
      distanceToSegment(cover, a, b) + (opening.kind === 'window' ? 0 : 2);
    const [at] = holes
      .filter(({ opening, outward, roomIds }) => {
        const fits = opening.kind === 'window' || (opening.kind === 'door' && outward !== null);
        return fits && roomIds.includes(roomId) && !taken.has(kind + opening.id);
      })
      .sort((p, q) => getCost(p) - getCost(q));
    if (!at) return [];
    taken.add(kind + at.opening.id);
    return { cover, at };
  });
}

function addAwning(writer: MeshWriter, at: Hole, out: Point, top: number, slot: number) {
  const isLeftToRight = dot(out, turnRight(direction(at.a, at.b))) > 0;
  const [left, right] = isLeftToRight ? [at.a, at.b] : [at.b, at.a];
  const edge = (end: Point, reach: number, y: number) =>
    lift(advance(end, out, at.thickness / 2 + reach), y);
  const shift: Vec3 = [out.x * AWNING_REACH_M, -0.3, out.y * AWNING_REACH_M];
  const hem = top - 0.05;
  writer.addFace(
    [edge(right, 0, top), edge(left, 0, top), edge(left, 0.2, hem), edge(right, 0.2, hem)],
    [out.x * 0.2, 0.98, out.y * 0.2],
    {
      slot,
      finish: FINISH.folds,
      wall: at.wall,
      base: hem - 0.3,
      move: { kind: 'slide', getShift: ([, y]) => (y < top ? shift : [0, 0, 0]) },
    },
  );
}

/** A blind or curtains, drawn shut, or an awning, rolled in. Travel opens each of them. */
export function addCover(writer: MeshWriter, cover: Fitting, at: Hole): void {
  const [sill, head] = at.rise;
  const along = direction(at.a, at.b);
  const right = turnRight(along);
  const coverSide = dot(subtract(cover, at.a), right) > 0 ? right : negate(right);
  if (cover.accessory.kind === 'awning') {
    addAwning(writer, at, at.outward ?? coverSide, head + 0.1, cover.slot);
    return;
  }

  const isBlind = cover.accessory.kind === 'blind';
  const inward = at.outward ? negate(at.outward) : coverSide;
  const offset = at.thickness / 2 + (isBlind ? 0.03 : 0.09);
  const a = advance(advance(at.a, inward, offset), along, -0.08);
  const b = advance(advance(at.b, inward, offset), along, 0.08);
  const top = head + 0.08;
  const brush: Brush = {
    slot: cover.slot,
    wall: at.wall,
    base: Math.max(sill, 0.5),
  };
  if (isBlind) {
    const getShift = ([, y]: Vec3): Vec3 => [0, (top - y) * (1 - GATHERED), 0];
    const blind: Brush = { ...brush, finish: FINISH.slats, move: { kind: 'slide', getShift } };
    addBoard(writer, { a, b }, 0.03, [sill, top], blind);
    return;
  }
  const middle = midpoint(a, b);
  for (const end of [a, b]) {
    const back = direction(middle, end);
    const getShift = ([x, , y]: Vec3): Vec3 => {
      const metres = distance({ x, y }, end) * (1 - 2 * GATHERED);
      return [back.x * metres, 0, back.y * metres];
    };
    const curtain: Brush = { ...brush, finish: FINISH.folds, move: { kind: 'slide', getShift } };
    addBoard(writer, { a: end, b: middle }, 0.06, [Math.min(sill, 0.2), top], curtain);
  }
}
