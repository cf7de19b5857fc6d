import { sampleDaySchema } from '@/domain/history/samples';

import { createDayStore } from './createDayStore';

/** Our own readings, for sensors of which the platform keeps no history. */
export const useSampleStore = createDayStore({
  name: 'samples',
  version: 1,
  schema: sampleDaySchema,
});
