import * as v from 'valibot';

import { ownSkipSchema } from '@/domain/schedule/skipRules';

import { createDayStore } from './createDayStore';
import { createStoredStore } from './createStoredStore';

export const useSkipStore = createStoredStore({
  scope: 'home',
  name: 'skips',
  version: 1,
  schema: v.object({
    /** Those that this device asked for. */
    skips: v.array(ownSkipSchema),
    /** The user has agreed to writes to the hub's automations. */
    mayWrite: v.boolean(),
  }),
  defaults: { skips: [], mayWrite: false },
});

/** Each day's automation runs, oldest first. */
export const useRunLogStore = createDayStore({
  name: 'runs',
  version: 1,
  schema: v.array(v.object({ automationId: v.string(), at: v.number(), failed: v.boolean() })),
});

export const useCalendarStore = createStoredStore({
  scope: 'home',
  name: 'calendar',
  version: 1,
  schema: v.object({ isEnabled: v.boolean() }),
  defaults: { isEnabled: false },
});
