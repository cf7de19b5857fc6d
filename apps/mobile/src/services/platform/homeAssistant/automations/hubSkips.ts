import * as v from 'valibot';

import type { AutomationPlatform } from '@/domain/routines/automation.typings';
import { skipSchema, type SkipOnce } from '@/domain/routines/rule.schema';

import type { HubClient } from '../client.typings';
import { isLoaded, type createConfigItems } from '../configItems';
import type { HubEntity } from '../mirror/entityStates';
import { asRecord } from '../wireValues';
import { requireEntity } from './accessoryTests';
import type { AutomationConfigs } from './automationConfigs';
import { getGuardId, isGuard, isPausing, writeGuard } from './skipGuard';

type SkipPlatform = Pick<AutomationPlatform, 'listSkips' | 'holdSkip' | 'releaseSkip'>;

export function createHubSkips(
  client: HubClient,
  items: ReturnType<typeof createConfigItems>,
  configs: AutomationConfigs,
): SkipPlatform {
  async function readSkip(guard: HubEntity): Promise<SkipOnce | null> {
    const config = await configs.read(guard);
    const result = v.safeParse(skipSchema, asRecord(config?.variables).skip);
    return result.success ? result.output : null;
  }

  return {
    async listSkips() {
      await client.ready();
      const guards = client.entities.list('automation').filter((it) => isLoaded(it) && isGuard(it));
      const skips = await Promise.all(guards.map(readSkip));
      // A guard that someone switched off beforehand will skip nothing.
      return skips.flatMap((skip, index) =>
        skip && (guards[index]?.state === 'on' || skip.pause.to <= Date.now()) ? skip : [],
      );
    },

    async holdSkip(skip) {
      await client.ready();
      const target = requireEntity(client, skip.automationId);
      const config = writeGuard(skip, target, client.getName(target), client.getFacts().timeZone);
      const guard = await items.create(config, getGuardId(skip.id));
      // The pause may have begun already.
      await client.callService('automation.trigger', guard.entityId, { skip_condition: false });
    },

    async releaseSkip(id) {
      await client.ready();
      const guard = items.find(getGuardId(id));
      if (!guard) return;
      const skip = await readSkip(guard);
      const target = client.entities.get(client.getEntityId(skip?.automationId ?? '') ?? '');
      const belongsOn =
        target && guard.state === 'on' && (target.state === 'on' || isPausing(guard));
      const resume = async () => {
        if (belongsOn) await client.callService('automation.turn_on', target.entityId);
      };
      // Before, so that a lost link cannot leave it off with no guard; after, in case it was paused again.
      await resume();
      await items.remove(getGuardId(id));
      await resume();
    },
  };
}
