import * as v from 'valibot';

import { stateChangeSchema } from '../accessory/stateChange.schema';

export const manualCommandSchema = v.object({
  /** Unique. */
  id: v.string(),
  /** The accessory that was told. */
  accessoryId: v.string(),
  /** What it was told. Never holds a code. */
  change: stateChangeSchema,
  /** Epoch milliseconds. */
  at: v.number(),
  /** Where the user gave it. */
  source: v.picklist(['tap', 'filterOff', 'ai', 'alarm']),
  /** Set once the platform has refused it, or has not answered in time. */
  failed: v.optional(v.literal(true)),
});

export type ManualCommand = v.InferOutput<typeof manualCommandSchema>;
export type CommandSource = ManualCommand['source'];
