import { intersectsItself, polygonArea } from '../geometry/polygon';
import type { Point } from './plan.schema';
import { MAX_NAME_LENGTH, nameLength, tidySpaces } from './roomName';

export type OutlineProblem = 'tooFewPoints' | 'crossesItself' | 'tooSmall';
export type NameProblem = 'nameEmpty' | 'nameTooLong';

export const LEAST_ROOM_AREA_M2 = 0.2;
export const ROOM_HEIGHT_M = { min: 1, max: 12 };
export const FURNITURE_SIZE_M = { min: 0.2, max: 20 };
export const FLOOR_LEVELS = { min: -20, max: 200 };
/** How far from the origin anything may lie. */
export const REACH_M = 2000;

export function findOutlineProblem(polygon: readonly Point[]): OutlineProblem | null {
  if (polygon.length < 3) return 'tooFewPoints';
  if (intersectsItself(polygon)) return 'crossesItself';
  return polygonArea(polygon) < LEAST_ROOM_AREA_M2 ? 'tooSmall' : null;
}

export function findNameProblem(name: string): NameProblem | null {
  const length = nameLength(tidySpaces(name));
  if (length === 0) return 'nameEmpty';
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
