import * as v from 'valibot';

import { FLOOR_LEVELS } from '../plan/validateRoom';
import { parseDecimal } from '../text/parseDecimal';

/** Spreadsheets write numbers as text, some with a decimal comma. */
const number = v.pipe(
  v.unknown(),
  v.transform((value) => (typeof value === 'string' ? parseDecimal(value) : value)),
  v.number(),
  v.finite(),
);

const level = v.nullish(
  v.pipe(number, v.integer(), v.minValue(FLOOR_LEVELS.min), v.maxValue(FLOOR_LEVELS.max)),
  0,
);

const name = v.pipe(v.nullish(v.union([v.string(), v.number()]), ''), v.transform(String));

const point = v.object({ x: number, y: number });

/** A room has one outline, so inner rings are only counted, to say that they were filled. */
const holes = v.fallback(v.array(v.unknown()), []);

const room = v.object({ name, floorLevel: level, levelName: name, polygon: v.array(point), holes });

const openings = v.nullish(v.array(v.object({ floorLevel: level, a: point, b: point })), []);

/** The plain file that anyone can write. Other keys are passed over. */
export const outlineSchema = v.object({
  units: v.nullish(v.string(), 'm'),
  rooms: v.array(room),
  doors: openings,
  windows: openings,
});

export type Outline = v.InferOutput<typeof outlineSchema>;
