import { PlatformError } from '@/domain/platform/platformError';
import type { Automation, AutomationPlatform } from '@/domain/routines/automation.typings';

import type { HubClient } from '../client.typings';
import { createConfigItems, getConfigId, isLoaded } from '../configItems';
import type { EntityChange, HubEntity } from '../mirror/entityStates';
import { asRecord, isSame } from '../wireValues';
import { requireEntity } from './accessoryTests';
import { createAutomationConfigs } from './automationConfigs';
import { createHubSkips } from './hubSkips';
import { listRuns } from './listRuns';
import { readBehaviour, writeRule } from './rules';
import { isGuard } from './skipGuard';
import { readRule, toList, type Item } from './syntax';

const UNREADABLE = { triggers: null, conditions: [], sceneIds: [], actions: [], editable: false };

/** The helpers and sensors that hold the times of a rule's triggers. */
const listTimeSources = (config: Item) =>
  readRule(config).triggers.flatMap(({ at }) =>
    toList(at).map((it) => asRecord(it).entity_id ?? it),
  );

export function createAutomations(client: HubClient): AutomationPlatform {
  const items = createConfigItems(client, 'automation');
  const configs = createAutomationConfigs(client);
  const timeSources = new Set<unknown>();

  const listEntities = () =>
    client.entities
      .list('automation')
      .filter(
        (entity) => isLoaded(entity) && !isGuard(entity) && client.isOffered(entity.entityId),
      );

  client.entities.onChange(({ entityId, domain, previous, current }: EntityChange) => {
    if (timeSources.has(entityId)) client.emit('automations');
    if (domain !== 'automation') return;
    const differs = (key: string) => previous?.attributes[key] !== current?.attributes[key];
    const isSwitched = previous?.state !== current?.state;
    // The hub reloads an edited automation by taking its entity away and adding it again.
    if (!current || !isLoaded(current) || current.state === 'unavailable') configs.forget(entityId);
    if (isSwitched || differs('friendly_name')) client.emit('automations');
    else if (differs('last_triggered') || differs('current')) client.emit('runs');
  });

  async function describe(entity: HubEntity): Promise<Automation> {
    const id = client.getId(entity.entityId);
    const info = { id, name: client.getName(entity), enabled: entity.state === 'on' };
    const config = await configs.read(entity);
    if (!config) return { ...info, ...UNREADABLE };
    listTimeSources(config).forEach((source) => timeSources.add(source));
    const behaviour = readBehaviour(client, config);
    const editable = behaviour.editable && getConfigId(entity) !== undefined;
    return { ...info, ...behaviour, editable };
  }

  /** Read just before a write, which replaces the whole item and checks nothing. */
  async function readStored(id: string) {
    const configId = getConfigId(requireEntity(client, id));
    const stored = configId === undefined ? null : await items.read(configId);
    if (configId === undefined || !stored) throw new PlatformError('unsupported');
    return { configId, stored };
  }

  /** What the hub runs may come from a blueprint, or may have been changed since it was listed. */
  async function readEditable(id: string) {
    const found = await readStored(id);
    if (!readBehaviour(client, found.stored).editable) throw new PlatformError('unsupported');
    return found;
  }

  async function enable(entityId: string, enabled: boolean) {
    if (enabled) await client.callService('automation.turn_on', entityId);
    else await client.callService('automation.turn_off', entityId, { stop_actions: false });
  }

  return {
    ...createHubSkips(client, items, configs),

    async listAutomations() {
      await client.ready();
      return Promise.all(listEntities().map(describe));
    },

    async checkEditing(automationId) {
      await client.ready();
      if (!client.getFacts().isAdmin) throw new PlatformError('notAllowed');
      // Any REST call shows whether the hub takes them from this page.
      await (automationId === undefined ? client.rest('GET', '') : readEditable(automationId));
    },

    async saveAutomation(draft) {
      await client.ready();
      const written = { alias: draft.name, ...writeRule(client, draft) };
      if (draft.id === null) {
        const entity = await items.create({ ...written, mode: 'single' });
        // It takes over the state of any automation that had the same name in the last week.
        await enable(entity.entityId, true);
        return client.getId(entity.entityId);
      }
      const { configId, stored } = await readEditable(draft.id);
      const { trigger, condition, action, ...kept } = stored;
      const config = { ...kept, ...written };
      // The hub reloads only what differs, so there would be nothing to wait for.
      if (!isSame(stored, config)) await items.save(configId, config);
      return draft.id;
    },

    async deleteAutomation(id) {
      await client.ready();
      await items.remove((await readStored(id)).configId);
    },

    async enableAutomation(id, enabled) {
      await client.ready();
      const { entityId, state } = requireEntity(client, id);
      // The hub could not load its configuration, and would ignore the call.
      if (state === 'unavailable') throw new PlatformError('noResponse');
      await enable(entityId, enabled);
    },

    async listRuns(span) {
      await client.ready();
      return listRuns(client, listEntities(), span);
    },
  };
}
