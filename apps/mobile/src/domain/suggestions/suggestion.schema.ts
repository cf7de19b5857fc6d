import * as v from 'valibot';

import { stateChangeSchema } from '../accessory/stateChange.schema';
import { AIR_METRICS } from '../comfort/comfortBands';

/** Why something is suggested. Screens word it, so it follows the language. */
const evidenceSchema = v.variant('rule', [
  v.object({ rule: v.literal('humidity'), value: v.number(), lastedMs: v.number() }),
  v.object({ rule: v.literal('air'), metric: v.picklist(AIR_METRICS), value: v.number() }),
  v.object({
    rule: v.literal('temperature'),
    value: v.number(),
    band: v.object({ min: v.number(), max: v.number() }),
  }),
  /** `nights` holds the start of each. */
  v.object({ rule: v.literal('nightLight'), nights: v.array(v.number()) }),
  v.object({ rule: v.literal('ai'), text: v.string() }),
]);

export const suggestionSchema = v.object({
  /** Unique. */
  id: v.string(),
  /** The same for every suggestion about the same thing, so that an answer covers them all. */
  subject: v.string(),
  /** What it is about. */
  kind: v.picklist(['comfort', 'air', 'routine']),
  /** Who made it. */
  source: v.picklist(['rule', 'ai']),
  /** Its grounds. */
  evidence: evidenceSchema,
  /** Where it is pinned. */
  roomKey: v.nullable(v.string()),
  /** Null for advice that no accessory can carry out. */
  action: v.nullable(v.object({ accessoryId: v.string(), state: stateChangeSchema })),
  /** The user's answer. */
  status: v.picklist(['new', 'applied', 'dismissed']),
  /** Epoch milliseconds. */
  createdAt: v.number(),
  /** Epoch milliseconds. Absent while it is new. */
  answeredAt: v.optional(v.number()),
});

export type Suggestion = v.InferOutput<typeof suggestionSchema>;
export type Evidence = Suggestion['evidence'];
export type Answer = Exclude<Suggestion['status'], 'new'>;
