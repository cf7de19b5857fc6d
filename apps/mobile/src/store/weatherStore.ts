import * as v from 'valibot';

import { KINDS_OF_WEATHER } from '@/domain/outlook/outlook.typings';

import { createStoredStore } from './createStoredStore';

export const useWeatherStore = createStoredStore({
  scope: 'home',
  name: 'weather',
  version: 1,
  schema: v.object({
    /** The platform's feed that the user chose. Null takes the first that has a value. */
    feedId: v.nullable(v.string()),
    /** What that feed last said. */
    cached: v.nullable(
      v.object({
        temperature: v.nullable(v.number()),
        condition: v.picklist(KINDS_OF_WEATHER),
        fetchedAt: v.number(),
      }),
    ),
  }),
  defaults: { feedId: null, cached: null },
});
