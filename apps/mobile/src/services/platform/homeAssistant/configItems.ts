import { getFailure, PlatformError } from '@/domain/platform/platformError';

import type { HubClient } from './client.typings';
import { withTimeout } from './link/timeouts';
import type { EntityChange, HubEntity } from './mirror/entityStates';
import { asRecord } from './wireValues';

const RELOAD_TIMEOUT_MS = 10_000;

/** A deleted or reloading item can linger as a placeholder, which the hub marks as restored. */
export const isLoaded = (entity: HubEntity) => entity.attributes.restored !== true;

/** The key of an item in its YAML file. Items that are defined elsewhere may have none. */
export function getConfigId({ attributes: { id } }: HubEntity): string | undefined {
  return typeof id === 'string' || typeof id === 'number' ? String(id) : undefined;
}

/** The time, as in the hub's own editors, with a random tail for two saves in one instant. */
const mintConfigId = () => `${Date.now()}${Math.random().toString(36).slice(2, 8)}`;

/** The hub's editor API for `scenes.yaml` or `automations.yaml`. It is for administrators only. */
export function createConfigItems(client: HubClient, domain: 'scene' | 'automation') {
  const pathOf = (configId: string) => `config/${domain}/config/${encodeURIComponent(configId)}`;
  const isItem = (entity: HubEntity | undefined, configId: string) =>
    entity?.domain === domain && isLoaded(entity) && getConfigId(entity) === configId;
  const find = (configId: string) =>
    client.entities.list(domain).find((entity) => isItem(entity, configId));

  /** Config ids by content, of new items that may have reached the hub although their save failed. */
  const unanswered = new Map<string, string>();

  /** The hub replies first and reloads after, so listening starts before the write. */
  async function writeAndWait(write: () => Promise<unknown>, isDone: (c: EntityChange) => boolean) {
    let stop = () => {};
    const reloaded = new Promise<void>((resolve) => {
      stop = client.entities.onChange((change) => isDone(change) && resolve());
    });
    try {
      await write();
      // Whether the wait was in vain shows in the entities, which the callers look at.
      await withTimeout(reloaded, RELOAD_TIMEOUT_MS).catch(() => {});
      await client.ready();
    } finally {
      stop();
    }
  }

  /** Creates or replaces the whole item, and resolves with its entity once that is loaded. */
  async function save(configId: string, config: Record<string, unknown>): Promise<HubEntity> {
    // An id in the body would override the one in the path.
    const body = { ...config, id: undefined };
    await writeAndWait(
      () => client.rest('POST', pathOf(configId), body),
      ({ current }) => isItem(current, configId),
    );
    const entity = find(configId);
    if (entity) return entity;
    // A lost link would look the same, and fails here with its own reason.
    await client.send({ type: 'ping' });
    throw new PlatformError('notLoaded');
  }

  return {
    find,

    /** Null for an item that is not in the file. */
    async read(configId: string): Promise<Record<string, unknown> | null> {
      const config = await client.rest('GET', pathOf(configId));
      return config ? asRecord(config) : null;
    },

    save,

    /** Saves a new item. Trying again after a failure makes no duplicate. */
    async create(config: Record<string, unknown>, chosenId?: string): Promise<HubEntity> {
      const key = JSON.stringify(config);
      const configId = chosenId ?? unanswered.get(key) ?? mintConfigId();
      const arrived = unanswered.has(key) ? find(configId) : undefined;
      unanswered.set(key, configId);
      try {
        const entity = arrived ?? (await save(configId, config));
        unanswered.delete(key);
        return entity;
      } catch (error) {
        if (getFailure(error) === 'notLoaded') await client.rest('DELETE', pathOf(configId));
        throw error;
      }
    },

    async remove(configId: string): Promise<void> {
      await writeAndWait(
        () => client.rest('DELETE', pathOf(configId)),
        ({ previous, current }) => isItem(previous, configId) && !isItem(current, configId),
      );
    },
  };
}
