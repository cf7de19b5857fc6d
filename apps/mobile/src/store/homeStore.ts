import * as v from 'valibot';

import { createStoredStore } from './createStoredStore';

const coordinatesSchema = v.nullable(v.object({ latitude: v.number(), longitude: v.number() }));

export const useHomeInfoStore = createStoredStore({
  scope: 'home',
  name: 'home',
  version: 1,
  schema: v.object({
    /** As the platform last described it, so that the plan draws before the link is up. */
    home: v.nullable(
      v.object({
        id: v.string(),
        name: v.string(),
        location: coordinatesSchema,
        timeZone: v.string(),
        temperatureUnit: v.picklist(['C', 'F']),
        canAdminister: v.boolean(),
      }),
    ),
    /** The user's own coordinates for the weather and the sun. They win over the platform's. */
    ownLocation: coordinatesSchema,
  }),
  defaults: { home: null, ownLocation: null },
});
