import * as v from 'valibot';

import { deriveFloor } from '../geometry/deriveFloor';
import { findRoomAt } from '../geometry/findRoomAt';
import type { FloorGeometry, OpeningGeometry } from '../geometry/geometry.typings';
import { advance, direction, distance, midpoint, roundPoint, turnRight } from '../geometry/vector';
import { createEmptyPlan } from '../plan/createEmptyPlan';
import { fitGrid } from '../plan/fitGrid';
import { groupBy } from '../plan/groupBy';
import type { Floor, Opening } from '../plan/plan.schema';
import { fitName, guessRoomUse } from '../plan/roomName';
import { checkDetail, refuseValue } from './limits';
import { outlineSchema, type Outline } from './outline.schema';
import type { ImportContext, ImportNote, PlanFileResult } from './planFile.typings';
import { readOutlineRooms } from './readOutlineRooms';
import { toMetres } from './toMetres';

const GARAGE_DOOR_M = 2;
const WIDEST_OPENING_M = 30;

/** A file does not say how a door swings. Most open indoors, and away from the hall. */
function settleOpening(
  floor: FloorGeometry,
  { opening, a, b, thickness }: OpeningGeometry,
): Opening {
  const settled = { ...opening, a: roundPoint(a), b: roundPoint(b) };
  if (opening.kind !== 'door') return settled;
  const sides = [1, -1].map((side) => {
    const probe = advance(midpoint(a, b), turnRight(direction(a, b)), side * (thickness / 2 + 0.1));
    const room = findRoomAt(floor, probe)?.room;
    return room?.kind === 'indoor' ? guessRoomUse(room.name) : 'outdoor';
  });
  const [right, left] = sides;
  const isGarageDoor = sides.includes('garage') && distance(a, b) >= GARAGE_DOOR_M;
  return {
    ...settled,
    kind: isGarageDoor ? 'garage' : 'door',
    flipped: right === 'outdoor' || (right === 'hall' && left !== 'outdoor'),
  };
}

function listFloors(outline: Outline, levels: Set<number>): Floor[] {
  const byLevel = groupBy(outline.rooms, (room) => room.floorLevel);
  return [...levels]
    .sort((p, q) => p - q)
    .map((level) => {
      const names = byLevel.get(level)?.map(({ levelName }) => fitName(levelName));
      return { level, name: names?.find(Boolean) ?? null };
    });
}

export function readOutline(data: unknown, context: ImportContext): PlanFileResult {
  const parsed = v.safeParse(outlineSchema, data, { abortEarly: true });
  if (!parsed.success) return refuseValue(parsed.issues);
  const outline = toMetres(parsed.output);
  if ('cause' in outline) return outline;
  const tooMuch = checkDetail(outline.rooms, outline.doors.length + outline.windows.length);
  if (tooMuch) return tooMuch;

  const { rooms, notes } = readOutlineRooms(outline.rooms, context);
  if (rooms.length === 0) return { cause: 'noUsableRoom' };

  const drawn = (['door', 'window'] as const).flatMap((kind) =>
    outline[`${kind}s`].map((item): Opening => ({
      id: context.newId(),
      ...item,
      kind,
      flipped: false,
      links: null,
    })),
  );
  const draft = {
    ...createEmptyPlan(context.homeId, context.newId, context.now),
    floors: listFloors(outline, new Set(rooms.map((room) => room.floorLevel))),
    rooms,
    openings: drawn.filter(({ a, b }) => distance(a, b) <= WIDEST_OPENING_M),
  };
  const openings = draft.floors.flatMap(({ level }) => {
    const floor = deriveFloor(draft, level);
    return floor.openings.map((item) => settleOpening(floor, item));
  });
  const strays = drawn
    .slice(openings.length)
    .map((): ImportNote => ({ code: 'strayOpening', name: null }));
  return { plan: fitGrid({ ...draft, openings }), settings: null, notes: [...notes, ...strays] };
}
