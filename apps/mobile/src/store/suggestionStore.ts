import * as v from 'valibot';

import { suggestionSchema } from '@/domain/suggestions/suggestion.schema';

import { createStoredStore } from './createStoredStore';

export const useSuggestionStore = createStoredStore({
  scope: 'home',
  name: 'suggestions',
  version: 1,
  schema: v.object({
    /** The AI's proposals, and every suggestion that was answered. Oldest first. */
    ledger: v.array(suggestionSchema),
  }),
  defaults: { ledger: [] },
});
