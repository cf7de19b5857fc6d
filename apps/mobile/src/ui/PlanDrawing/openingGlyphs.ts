import type { OpeningGeometry } from '@/domain/geometry/geometry.typings';
import { bandAround } from '@/domain/geometry/polygon';
import { formatPoint, linePath, ringPath } from '@/domain/geometry/svgPath';
import {
  advance,
  direction,
  distance,
  midpoint,
  negate,
  rotate,
  roundLength,
  turnRight,
} from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';

import type { OpeningStatus } from './PlanDrawing.typings';

export interface OpeningGlyph {
  /** Hairlines: a door's swing, a window's sills. */
  guide: string;
  /** The part that moves: a leaf, a pane, a panel. */
  leaf: string;
  /** The area that an open leaf has swept. */
  sweep: string;
}

/** A wider door or window has two leaves. */
const SINGLE_LEAF_M = 1.2;
const LONGEST_LEAF_M = 1;
const GARAGE_TRACK_M = 0.9;
const NOTHING: OpeningGlyph = { guide: '', leaf: '', sweep: '' };

interface Swing {
  hinge: Point;
  shut: Point;
  /** Clockwise on screen. */
  degrees: number;
}

function drawSwing({ hinge, shut, degrees }: Swing): OpeningGlyph {
  const radius = roundLength(distance(hinge, shut));
  const tip = advance(hinge, rotate(direction(hinge, shut), degrees), radius);
  const arc = `M${formatPoint(shut)}A${radius} ${radius} 0 0 ${degrees > 0 ? 1 : 0} ${formatPoint(tip)}`;
  return { guide: arc, leaf: linePath([hinge, tip]), sweep: `${arc}L${formatPoint(hinge)}Z` };
}

function drawLeaves(a: Point, b: Point, degrees: number): OpeningGlyph {
  const width = distance(a, b);
  if (width <= SINGLE_LEAF_M) return drawSwing({ hinge: a, shut: b, degrees });
  const reach = Math.min(width / 2, LONGEST_LEAF_M);
  const middle = midpoint(a, b);
  const [left, right] = [a, b].map((end) => advance(middle, direction(middle, end), reach));
  const first = drawSwing({ hinge: left!, shut: middle, degrees });
  const second = drawSwing({ hinge: right!, shut: middle, degrees: -degrees });
  const fixed = reach < width / 2 ? linePath([a, left!]) + linePath([right!, b]) : '';
  return {
    guide: first.guide + second.guide,
    leaf: first.leaf + second.leaf + fixed,
    sweep: first.sweep + second.sweep,
  };
}

function drawDoor({ a, b, opening }: OpeningGeometry, stands: Stance): OpeningGlyph {
  const turn = opening.flipped ? -1 : 1;
  if (stands === 'shut') return { ...NOTHING, leaf: linePath([a, b]) };
  if (stands === 'open') return drawLeaves(a, b, 65 * turn);
  return { ...drawLeaves(a, b, 90 * turn), sweep: '' };
}

function drawWindow(geometry: OpeningGeometry, stands: Stance): OpeningGlyph {
  const { a, b, thickness, outward } = geometry;
  const sills = ringPath(bandAround(geometry, thickness - 0.02));
  if (stands !== 'open') return { guide: sills, leaf: linePath([a, b]), sweep: '' };
  const right = turnRight(direction(a, b));
  const opensRight = outward !== null && distance(outward, right) > 1;
  return { ...drawLeaves(a, b, opensRight ? 35 : -35), guide: sills };
}

function drawGarage({ a, b, outward }: OpeningGeometry, stands: Stance): OpeningGlyph {
  const inward = outward ? negate(outward) : turnRight(direction(a, b));
  const [backA, backB] = [a, b].map((end) => advance(end, inward, GARAGE_TRACK_M));
  const track = [a, backA!, backB!, b];
  if (stands === 'open') {
    return { guide: linePath(track), leaf: linePath([backA!, backB!]), sweep: ringPath(track) };
  }
  return {
    ...NOTHING,
    guide: linePath([a, backA!]) + linePath([b, backB!]),
    leaf: linePath([a, b]),
  };
}

type Stance = 'neutral' | 'open' | 'shut';

const STANCES: Record<OpeningStatus, Stance> = {
  open: 'open',
  unlocked: 'shut',
  secure: 'shut',
  silent: 'shut',
};

const GLYPHS = { door: drawDoor, window: drawWindow, garage: drawGarage, passage: () => NOTHING };

/** An open one swings out over a wash, a closed one lies in its wall, and neither needs colour. */
export const drawOpening = (geometry: OpeningGeometry, status?: OpeningStatus): OpeningGlyph =>
  GLYPHS[geometry.opening.kind](geometry, status ? STANCES[status] : 'neutral');
