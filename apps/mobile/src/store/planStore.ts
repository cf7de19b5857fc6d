import * as v from 'valibot';

import { floorplanSchema } from '@/domain/plan/plan.schema';

import { createStoredStore } from './createStoredStore';

/** The plan is null until one is saved. Screens read it through `usePlan`. */
export const usePlanStore = createStoredStore({
  scope: 'home',
  name: 'plan',
  version: 1,
  schema: v.object({ plan: v.nullable(floorplanSchema) }),
  defaults: { plan: null },
});
