import { HOUR } from '@/domain/time';

const POINTS_PER_HOUR = 48;

/** The width of a marker's target. Events that are nearer to each other share one. */
export const MARKER_WIDTH = 44;

export const toPoints = (ms: number) => (ms / HOUR) * POINTS_PER_HOUR;
export const toMillis = (points: number) => (points / POINTS_PER_HOUR) * HOUR;
