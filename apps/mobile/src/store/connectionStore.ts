import * as v from 'valibot';

import { NO_FAULTS } from '@/domain/platform/demo.typings';

import { createStoredStore } from './createStoredStore';

const hubSchema = v.object({
  /** Minted when the hub was first connected. */
  homeId: v.string(),
  /** The home's name. */
  name: v.string(),
  /** Normalised. */
  localUrl: v.string(),
  /** For use away from home. */
  remoteUrl: v.nullable(v.string()),
});

export type KnownHub = v.InferOutput<typeof hubSchema>;

/** Holds no secret: tokens are in the keychain. */
export const useHubsStore = createStoredStore({
  scope: 'app',
  name: 'connection',
  version: 1,
  schema: v.object({
    /** The open home: the demo's id, or a hub's. */
    selected: v.nullable(v.object({ homeId: v.string(), selectedAt: v.number() })),
    /** Kept after a sign-out, so that the same address finds its plan again. */
    hubs: v.array(hubSchema),
    /** How the demo home misbehaves. */
    demoFaults: v.object({
      delayMs: v.number(),
      failing: v.boolean(),
      denied: v.boolean(),
      offline: v.boolean(),
    }),
  }),
  defaults: { selected: null, hubs: [], demoFaults: NO_FAULTS },
});

/** Selecting the open home again reconnects it. Null returns to the first screen. */
export function selectHome(homeId: string | null): Promise<boolean> {
  return useHubsStore.save({
    selected: homeId === null ? null : { homeId, selectedAt: Date.now() },
  });
}
