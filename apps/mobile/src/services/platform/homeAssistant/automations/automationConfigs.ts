import { getFailure } from '@/domain/platform/platformError';

import type { HubClient } from '../client.typings';
import type { HubEntity } from '../mirror/entityStates';
import { asRecord } from '../wireValues';
import type { Item } from './syntax';

export type AutomationConfigs = ReturnType<typeof createAutomationConfigs>;

/** Reads each automation's configuration once, until the hub reloads it. */
export function createAutomationConfigs(client: HubClient) {
  const configs = new Map<string, Promise<Item | null>>();
  client.onLive(() => configs.clear());

  async function load(entityId: string): Promise<Item | null> {
    try {
      const reply = await client.send({ type: 'automation/config', entity_id: entityId });
      return asRecord(asRecord(reply).config);
    } catch (error) {
      if (!['unreachable', 'timeout'].includes(getFailure(error))) return null;
      configs.delete(entityId);
      throw error;
    }
  }

  return {
    forget: (entityId: string) => configs.delete(entityId),

    /** With any blueprint expanded. Null where this user or this hub cannot give it. */
    async read({ entityId }: HubEntity): Promise<Item | null> {
      if (!client.getFacts().isAdmin) return null;
      const config = configs.get(entityId) ?? load(entityId);
      configs.set(entityId, config);
      return config;
    },
  };
}
