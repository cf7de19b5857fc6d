import type { Unsubscribe } from '@/domain/platform/platform.typings';

import { createListeners } from '../listeners';
import { asList, asNumber, asRecord, isSame } from '../wireValues';

export interface HubEntity {
  /** Such as `light.desk`. Users can rename it. */
  entityId: string;
  /** The part of the entity id before the dot. */
  domain: string;
  /** Also `unavailable` or `unknown`. */
  state: string;
  /** Unchecked: read them through `wireValues`. The same object until one of them changes. */
  attributes: Record<string, unknown>;
  /** When `state` last changed, in epoch milliseconds. */
  changedAt: number | null;
  /** When `state` or an attribute last changed, in epoch milliseconds. */
  updatedAt: number | null;
}

export interface EntityChange {
  entityId: string;
  domain: string;
  /** Absent for a new entity. */
  previous: HubEntity | undefined;
  /** Absent for a removed one. */
  current: HubEntity | undefined;
}

export interface EntityReader {
  get(entityId: string): HubEntity | undefined;
  /** Those of one domain, or all. */
  list(domain?: string): HubEntity[];
  /** Every change, also those found on catching up. The first snapshot is not reported. */
  onChange(listener: (change: EntityChange) => void): Unsubscribe;
}

export const getDomain = (entityId: string) => entityId.slice(0, entityId.indexOf('.'));

function toMillis(seconds: unknown): number | undefined {
  const value = asNumber(seconds);
  return value === undefined ? undefined : Math.round(value * 1000);
}

function readEntity(entityId: string, compressed: unknown): HubEntity | undefined {
  const { s: state, a, lc, lu } = asRecord(compressed);
  if (typeof state !== 'string' || !entityId.includes('.')) return undefined;
  const changedAt = toMillis(lc) ?? null;
  const updatedAt = toMillis(lu) ?? changedAt;
  const domain = getDomain(entityId);
  return { entityId, domain, state, attributes: asRecord(a), changedAt, updatedAt };
}

function applyDiff(entity: HubEntity, diff: unknown): HubEntity {
  const { '+': plus, '-': minus } = asRecord(diff);
  const { s: state, a: added, lc, lu } = asRecord(plus);
  let { attributes } = entity;
  if (added || minus) {
    attributes = { ...attributes, ...asRecord(added) };
    for (const key of asList(asRecord(minus).a)) delete attributes[String(key)];
  }
  return {
    ...entity,
    state: typeof state === 'string' ? state : entity.state,
    attributes,
    changedAt: toMillis(lc) ?? entity.changedAt,
    updatedAt: toMillis(lc ?? lu) ?? entity.updatedAt,
  };
}

/** Decodes the `subscribe_entities` stream. A change costs the same in any size of home. */
export function createEntityStates() {
  const entities = new Map<string, HubEntity>();
  const listeners = createListeners<[EntityChange]>();

  function put(entityId: string, current: HubEntity | undefined, isReported = true) {
    const previous = entities.get(entityId);
    const domain = (current ?? previous)?.domain;
    if (domain === undefined) return;
    if (current) entities.set(entityId, current);
    else entities.delete(entityId);
    if (isReported) listeners.notify({ entityId, domain, previous, current });
  }

  const reader: EntityReader = {
    get: (entityId) => entities.get(entityId),
    list(domain) {
      const all = [...entities.values()];
      return domain ? all.filter((entity) => entity.domain === domain) : all;
    },
    onChange: listeners.add,
  };

  return {
    reader,

    /** The first event of a subscription holds every entity, so the others have vanished. */
    takeSnapshot(event: unknown, isFirst: boolean) {
      const snapshot = asRecord(asRecord(event).a);
      for (const entityId of entities.keys()) if (!(entityId in snapshot)) put(entityId, undefined);
      for (const entityId in snapshot) {
        const entity = readEntity(entityId, snapshot[entityId]);
        if (!isSame(entity, entities.get(entityId))) put(entityId, entity, !isFirst);
      }
    },

    takeChanges(event: unknown) {
      const { a, c, r } = asRecord(event);
      const added = asRecord(a);
      const changed = asRecord(c);
      for (const entityId in added) put(entityId, readEntity(entityId, added[entityId]));
      for (const entityId in changed) {
        const entity = entities.get(entityId);
        if (entity) put(entityId, applyDiff(entity, changed[entityId]));
      }
      for (const entityId of asList(r)) put(String(entityId), undefined);
    },
  };
}
