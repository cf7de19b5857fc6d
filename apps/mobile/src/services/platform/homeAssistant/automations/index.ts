import { PlatformError } from '@/domain/platform/platformError';
import type { AutomationPlatform } from '@/domain/routines/automation.typings';

import type { HubClient } from '../client.typings';
import { isLoaded } from '../configItems';

const refuse = () => Promise.reject(new PlatformError('unsupported'));

/** Lists the hub's automations by name, as a user without the right to read them sees them. */
export function createAutomations(client: HubClient): AutomationPlatform {
  client.entities.onChange(({ domain }) => domain === 'automation' && client.emit('automations'));

  return {
    async listAutomations() {
      await client.ready();
      return client.entities
        .list('automation')
        .filter(isLoaded)
        .map((entity) => ({
          id: client.getId(entity.entityId),
          name: client.getName(entity),
          enabled: entity.state === 'on',
          triggers: null,
          conditions: [],
          sceneIds: [],
          actions: [],
          editable: false,
        }));
    },
    saveAutomation: refuse,
    deleteAutomation: refuse,
    enableAutomation: refuse,
    listRuns: refuse,
    listSkips: refuse,
    holdSkip: refuse,
    releaseSkip: refuse,
  };
}
