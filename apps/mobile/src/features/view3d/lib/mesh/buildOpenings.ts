import type { Segment } from '@/domain/geometry/geometry.typings';
import { advance, direction, distance, dot, turnRight } from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';

import { FINISH } from './mesh.const';
import type { Brush, Hole, Move, OpeningSlots, Rise } from './mesh.typings';
import type { MeshWriter, Writers } from './meshWriter';
import { addBoard } from './solids';

const FRAME_M = 0.05;
const SASH_M = 0.045;
/** A wider door or window has two leaves, and a still wider one fixed panes beside them. */
const SINGLE_LEAF_M = 1.2;
const LONGEST_LEAF_M = 1;
const DOOR_SWING = 1.3;
const WINDOW_SWING = 0.7;

interface Leaf extends Segment {
  move?: Move;
}

/** `radians` is clockwise on screen, for the leaf that hinges at `a`. */
function listLeaves({ a, b }: Segment, radians: number): Leaf[] {
  const hang = (hinge: Point, shut: Point, turn: number): Leaf => {
    return { a: hinge, b: shut, move: { kind: 'swing', hinge, radians: turn } };
  };
  const width = distance(a, b);
  if (width <= SINGLE_LEAF_M) return [hang(a, b, radians)];
  const at = (metres: number) => advance(a, direction(a, b), metres);
  const fixed = width / 2 - LONGEST_LEAF_M > 0.25 ? width / 2 - LONGEST_LEAF_M : 0;
  const [left, middle, right] = [at(fixed), at(width / 2), at(width - fixed)];
  const pair = [hang(left, middle, radians), hang(right, middle, -radians)];
  return fixed ? [...pair, { a, b: left }, { a: right, b }] : pair;
}

/** Two uprights, a head and, above the floor, a sill. Returns the gap between the uprights. */
function addFrame(
  writer: MeshWriter,
  { a, b }: Segment,
  [bottom, top]: Rise,
  { bar, depth }: { bar: number; depth: number },
  brush: Brush,
): Segment {
  const along = direction(a, b);
  const inset = Math.min(bar, distance(a, b) / 4);
  const gap = { a: advance(a, along, inset), b: advance(b, along, -inset) };
  addBoard(writer, { a, b: gap.a }, depth, [bottom, top], brush);
  addBoard(writer, { a: gap.b, b }, depth, [bottom, top], brush);
  addBoard(writer, gap, depth, [top - bar, top], brush);
  if (bottom > FRAME_M) addBoard(writer, gap, depth, [bottom, bottom + bar], brush);
  return gap;
}

/** The frame of a door or window, and the leaves that its slots swing or lift. */
export function addOpening({ solid, sheer }: Writers, hole: Hole, slots: OpeningSlots): void {
  const { opening, outward, thickness, wall } = hole;
  const [sill, head] = hole.rise;
  if (opening.kind === 'passage') return;
  const brush = { slot: slots.leaf, wall };
  const depth = opening.kind === 'window' ? 0.1 : Math.min(thickness + 0.03, 0.3);
  const gap = addFrame(solid, hole, hole.rise, { bar: FRAME_M, depth }, brush);
  const top = head - FRAME_M;

  if (opening.kind === 'garage') {
    const move: Move = { kind: 'slide', getShift: ([, y]) => [0, (top - y) * 0.88, 0] };
    addBoard(solid, gap, 0.06, [0, top], { ...brush, finish: FINISH.slats, move });
  } else if (opening.kind === 'door') {
    for (const leaf of listLeaves(gap, opening.flipped ? -DOOR_SWING : DOOR_SWING)) {
      addBoard(solid, leaf, 0.05, [0, top], { ...brush, move: leaf.move });
    }
  } else {
    const opensRight = outward !== null && dot(outward, turnRight(direction(gap.a, gap.b))) > 0;
    const rise: Rise = [sill + FRAME_M, top];
    for (const leaf of listLeaves(gap, opensRight ? WINDOW_SWING : -WINDOW_SWING)) {
      const sash = { ...brush, move: leaf.move };
      const pane = addFrame(solid, leaf, rise, { bar: SASH_M, depth: SASH_M }, sash);
      addBoard(sheer, pane, 0.01, rise, { ...sash, slot: slots.pane, finish: FINISH.glass });
    }
  }
}
