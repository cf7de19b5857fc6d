import * as v from 'valibot';

import { createStoredStore } from './createStoredStore';

/** Holds no secret: the key is in the keychain. */
export const useAiStore = createStoredStore({
  scope: 'app',
  name: 'ai',
  version: 1,
  schema: v.object({
    /** The base address of the user's own endpoint. Empty until they give one. */
    provider: v.string(),
    /** As the provider names it. */
    model: v.string(),
    /** Names the key in the keychain. Each key gets a new one. */
    keyRef: v.nullable(v.string()),
    /** Off keeps the set-up, and sends nothing. */
    enabled: v.boolean(),
    /** The demo home answers with a fixed card instead. */
    usesStandIn: v.boolean(),
  }),
  defaults: { provider: '', model: '', keyRef: null, enabled: false, usesStandIn: false },
});
