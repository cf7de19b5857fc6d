import * as v from 'valibot';

import { DAY, HOUR } from '@/domain/time/durations';

import { createStoredStore } from './createStoredStore';

const timeOfDay = v.pipe(v.number(), v.minValue(0), v.maxValue(DAY - 1));

export const useRestStore = createStoredStore({
  scope: 'app',
  name: 'rest',
  version: 1,
  schema: v.object({
    /** Idle minutes before a tablet rests. Null is never. */
    restIdleMin: v.nullable(v.pipe(v.number(), v.minValue(1))),
    /** Milliseconds after 00:00 on the home's clocks. */
    nightStart: timeOfDay,
    /** The same. */
    nightEnd: timeOfDay,
  }),
  defaults: { restIdleMin: 5, nightStart: 22 * HOUR, nightEnd: 7 * HOUR },
});
