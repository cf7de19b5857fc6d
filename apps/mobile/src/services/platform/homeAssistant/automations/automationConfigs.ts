import { getFailure } from '@/domain/platform/platformError';

import type { HubClient } from '../client.typings';
import { getConfigId, type createConfigItems } from '../configItems';
import type { HubEntity } from '../mirror/entityStates';
import { asRecord } from '../wireValues';
import type { Item } from './syntax';

export type ConfigItems = ReturnType<typeof createConfigItems>;
export type AutomationConfigs = ReturnType<typeof createAutomationConfigs>;

function remember<Value>(
  cache: Map<string, Promise<Value>>,
  key: string,
  load: () => Promise<Value>,
) {
  const value = cache.get(key) ?? load();
  cache.set(key, value);
  value.catch(() => cache.delete(key));
  return value;
}

/** Reads each automation's configuration once, until the hub reloads it. */
export function createAutomationConfigs(client: HubClient, items: ConfigItems) {
  const expanded = new Map<string, Promise<Item | null>>();
  const inFile = new Map<string, Promise<boolean>>();

  client.onLive(() => {
    expanded.clear();
    inFile.clear();
  });

  return {
    forget(entityId: string) {
      expanded.delete(entityId);
      inFile.delete(entityId);
    },

    /** With any blueprint expanded. Null where this user or this hub cannot give it. */
    read: async ({ entityId }: HubEntity): Promise<Item | null> =>
      client.getFacts().isAdmin
        ? remember(expanded, entityId, async () => {
            try {
              const reply = await client.send({ type: 'automation/config', entity_id: entityId });
              return asRecord(asRecord(reply).config);
            } catch (error) {
              if (['unreachable', 'timeout'].includes(getFailure(error))) throw error;
              return null;
            }
          })
        : null,

    /** Whether it is written out in the one file that can be edited from here. */
    isInFile: (entity: HubEntity): Promise<boolean> =>
      remember(inFile, entity.entityId, async () => {
        const configId = getConfigId(entity);
        const stored = configId === undefined ? null : await items.read(configId);
        return stored !== null && !stored.use_blueprint;
      }),
  };
}
