import * as v from 'valibot';

import { createStoredStore } from './createStoredStore';

export const useLanguageStore = createStoredStore({
  scope: 'app',
  name: 'language',
  version: 1,
  schema: v.object({
    /** Null follows the system. */
    language: v.nullable(v.picklist(['en', 'it'])),
  }),
  defaults: { language: null },
});
