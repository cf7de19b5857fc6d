import * as v from 'valibot';

import { floorplanSchema, pointSchema } from '@/domain/plan/plan.schema';
import { homeSettingsSchema } from '@/domain/rooms/homeSettings';

import { createStoredStore } from './createStoredStore';

/** The editor's unsaved work, kept so that it outlives a killed app. */
export const useDraftStore = createStoredStore({
  scope: 'home',
  name: 'draft',
  version: 1,
  // The largest plan takes 1.5 MB, and storage has no room for it four times.
  copies: 1,
  schema: v.object({
    draft: v.nullable(
      v.object({ plan: floorplanSchema, settings: v.nullable(homeSettingsSchema) }),
    ),
    /** The corners tapped so far of a room that is not closed yet. */
    sketch: v.optional(v.object({ level: v.number(), points: v.array(pointSchema) })),
  }),
  defaults: { draft: null },
});
