import * as v from 'valibot';

import { floorplanSchema } from '@/domain/plan/plan.schema';
import { homeSettingsSchema } from '@/domain/rooms/homeSettings';

import { createStoredStore } from './createStoredStore';

/** The editor's unsaved work, kept so that it outlives a killed app. */
export const useDraftStore = createStoredStore({
  scope: 'home',
  name: 'draft',
  version: 1,
  schema: v.object({
    draft: v.nullable(
      v.object({ plan: floorplanSchema, settings: v.nullable(homeSettingsSchema) }),
    ),
  }),
  defaults: { draft: null },
});
