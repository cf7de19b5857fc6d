import * as v from 'valibot';

import { floorplanSchema, type Floorplan, type Point } from '../plan/plan.schema';
import {
  findNameProblem,
  findOutlineProblem,
  FLOOR_LEVELS,
  FURNITURE_SIZE_M,
  REACH_M,
  ROOM_HEIGHT_M,
} from '../plan/validateRoom';
import { homeSettingsSchema, type HomeSettings } from '../rooms/homeSettings';
import { checkDetail, refuseValue } from './limits';
import type { ImportContext, PlanFileResult } from './planFile.typings';

export const BACKUP_FORMAT = 'floorplan-backup';
const VERSION = 1;

const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(VERSION),
  plan: floorplanSchema,
  settings: homeSettingsSchema,
});

/** The text of an export. It passes through the schema, so that nothing else can slip in. */
export function writeBackup(plan: Floorplan, settings: HomeSettings): string {
  const backup = v.parse(backupSchema, { format: BACKUP_FORMAT, version: VERSION, plan, settings });
  return `${JSON.stringify(backup, null, 1)}\n`;
}

const isWithin = (value: number, { min, max }: { min: number; max: number }) =>
  value >= min && value <= max;

const isNear = ({ x, y }: Point) => Math.abs(x) <= REACH_M && Math.abs(y) <= REACH_M;

/** The path of the first entry that has the right types but that the app could not have written. */
function findImpossibleEntry(plan: Floorplan): string | null {
  const levels = new Set(plan.floors.map(({ level }) => level));
  const roomIds = new Set(plan.rooms.map(({ id }) => id));
  const isFirst = (seen: Set<unknown>, key: unknown) => seen.size < seen.add(key).size;
  const [seenLevels, seenIds, seenAccessories] = [new Set(), new Set(), new Set()] as const;
  const fits = ({ id, floorLevel }: { id: string; floorLevel: number }) =>
    levels.has(floorLevel) && isFirst(seenIds, id);

  const checks = {
    floors: plan.floors.map(
      ({ level }) => isWithin(level, FLOOR_LEVELS) && isFirst(seenLevels, level),
    ),
    rooms: plan.rooms.map(
      (room) => fits(room) && room.polygon.every(isNear) && isWithin(room.heightM, ROOM_HEIGHT_M),
    ),
    walls: plan.walls.map((wall) => fits(wall) && isNear(wall.a) && isNear(wall.b)),
    openings: plan.openings.map((item) => fits(item) && isNear(item.a) && isNear(item.b)),
    furniture: plan.furniture.map(
      (item) =>
        fits(item) &&
        isNear(item) &&
        [item.width, item.depth].every((size) => isWithin(size, FURNITURE_SIZE_M)),
    ),
    placements: plan.placements.map(
      (spot) =>
        isNear(spot) &&
        isFirst(seenAccessories, spot.accessoryId) &&
        (spot.roomId === null || roomIds.has(spot.roomId)),
    ),
  };
  for (const [key, results] of Object.entries(checks)) {
    if (results.includes(false)) return `plan.${key}[${results.indexOf(false)}]`;
  }
  if (plan.floors.length === 0) return 'plan.floors';
  return isWithin(plan.gridSize, { min: 0.1, max: 5 }) ? null : 'plan.gridSize';
}

export function readBackup(
  data: Record<string, unknown>,
  { homeId }: ImportContext,
): PlanFileResult {
  if (typeof data.version === 'number' && data.version > VERSION) return { cause: 'newerVersion' };
  const parsed = v.safeParse(backupSchema, data, { abortEarly: true });
  if (!parsed.success) return refuseValue(parsed.issues);
  const { plan, settings } = parsed.output;

  const subject = findImpossibleEntry(plan);
  if (subject) return { cause: 'badValue', subject };
  const tooMuch = checkDetail(
    plan.rooms,
    plan.walls.length + plan.openings.length + plan.furniture.length,
  );
  if (tooMuch) return tooMuch;
  const broken = plan.rooms.find(
    (room) => findNameProblem(room.name) ?? findOutlineProblem(room.polygon),
  );
  if (broken?.name.trim() === '') {
    return { cause: 'badValue', subject: `plan.rooms[${plan.rooms.indexOf(broken)}].name` };
  }
  if (broken) return { cause: 'badRoom', subject: broken.name.slice(0, 60) };
  if (plan.rooms.length === 0) return { cause: 'noUsableRoom' };

  return { plan: { ...plan, homeId }, settings, notes: [] };
}
