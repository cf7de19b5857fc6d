import type { Accessory } from '@/domain/accessory/accessory.typings';

import { isMappedDomain } from '../mappers';
import { isSame } from '../wireValues';
import { createAccessoryBuilder, getStableId, ROWLESS_PREFIX } from './accessoryBuilder';
import { isBattery, pickMain } from './batteries';
import { getDomain, type EntityReader, type HubEntity } from './entityStates';
import type { Registries } from './registries';

interface Entry {
  entityId: string;
  accessory: Accessory;
  batteryIds: string[];
}

export interface DirectorySources {
  registries: Registries;
  entities: EntityReader;
  /** By entity id, for registered entities that have no state yet. */
  remembered: Map<string, Record<string, unknown>>;
  /** The entity registry is being fetched again, and may bring the row of a new entity. */
  awaitsRows: boolean;
}

export interface DirectoryUpdate {
  /** The accessory, if anything about it changed. */
  changed?: Accessory;
  /** The list of accessories, or what one of them is, is out of date. */
  mustRelist?: boolean;
}

/** The accessories of one moment's registries. States are kept current through `update`. */
export interface Directory {
  registries: Registries;
  list(): Accessory[];
  get(accessoryId: string): Accessory | undefined;
  /** For any entity, not only an accessory. */
  getEntityId(id: string): string | undefined;
  /** Takes in one entity's change, in constant time. */
  update(entityId: string): DirectoryUpdate;
}

export function isRunning({ config }: Registries): boolean {
  return config.state === 'RUNNING' && !config.safe_mode && !config.recovery_mode;
}

export function isSameInfo(a: Accessory, b: Accessory): boolean {
  return (
    a.name === b.name &&
    a.kind === b.kind &&
    a.roomPlatformId === b.roomPlatformId &&
    isSame(a.traits, b.traits)
  );
}

function addTo<T>(groups: Map<string, T[]>, key: string, item: T) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function listCandidates(sources: DirectorySources, previous: Directory | undefined) {
  const { registries, entities, awaitsRows } = sources;
  const candidates = new Set(registries.entities.keys());
  for (const { entityId } of entities.list()) {
    if (!awaitsRows || previous?.get(ROWLESS_PREFIX + entityId)) candidates.add(entityId);
  }
  // While the hub starts, an entity without a row is more likely late than gone.
  for (const { id } of isRunning(registries) ? [] : (previous?.list() ?? [])) {
    if (id.startsWith(ROWLESS_PREFIX)) candidates.add(id.slice(ROWLESS_PREFIX.length));
  }
  return [...candidates].filter((entityId) => isMappedDomain(getDomain(entityId)));
}

export function buildDirectory(sources: DirectorySources, replaced?: Directory): Directory {
  const { registries, entities, remembered } = sources;
  const build = createAccessoryBuilder(registries);
  const byId = new Map<string, Entry>();
  /** Also leads from a battery sensor to the accessory that shows it. */
  const byEntityId = new Map<string, Entry>();
  const entityIds = new Map<string, string>();
  for (const { id, entityId } of registries.entities.values()) entityIds.set(id, entityId);

  const getEntity = (entityId: string): HubEntity =>
    entities.get(entityId) ?? {
      entityId,
      domain: getDomain(entityId),
      state: 'unavailable',
      attributes: remembered.get(entityId) ?? {},
      changedAt: null,
      updatedAt: null,
    };

  const rebuild = ({ entityId, accessory, batteryIds }: Entry) =>
    build({
      entity: getEntity(entityId),
      batteries: batteryIds.map(getEntity),
      previous: accessory,
    });

  const isOffered = (entityId: string) => registries.entities.get(entityId)?.isOffered ?? true;

  function admit(entityId: string, previous: Accessory | undefined): Entry | undefined {
    if (!isOffered(entityId)) return undefined;
    const accessory = build({ entity: getEntity(entityId), batteries: [], previous });
    if (!accessory) return undefined;
    const entry = { entityId, accessory, batteryIds: [] };
    byId.set(accessory.id, entry);
    byEntityId.set(entityId, entry);
    return entry;
  }

  function fill(previous: Directory | undefined) {
    const add = (entityId: string) =>
      admit(entityId, previous?.get(getStableId(registries, entityId)));
    const devices = new Map<string, Entry[]>();
    const batteries = new Map<string, string[]>();
    for (const entityId of listCandidates(sources, previous)) {
      const deviceId = registries.entities.get(entityId)?.deviceId;
      if (deviceId && isBattery(getEntity(entityId))) {
        addTo(batteries, deviceId, entityId);
        continue;
      }
      const entry = add(entityId);
      if (entry && deviceId) addTo(devices, deviceId, entry);
    }
    for (const [deviceId, batteryIds] of batteries) {
      const main = pickMain(devices.get(deviceId) ?? []);
      if (!main) {
        batteryIds.forEach(add);
        continue;
      }
      main.batteryIds = batteryIds;
      main.accessory = rebuild(main) ?? main.accessory;
      for (const batteryId of batteryIds) byEntityId.set(batteryId, main);
    }
  }
  fill(replaced);

  function wouldJoin(entity: HubEntity | undefined): boolean {
    if (!entity || !isMappedDomain(entity.domain) || !isOffered(entity.entityId)) return false;
    return build({ entity, batteries: [], previous: undefined }) !== null;
  }

  return {
    registries,
    list: () => Array.from(byId.values(), ({ accessory }) => accessory),
    get: (accessoryId) => byId.get(accessoryId)?.accessory,
    getEntityId: (id) =>
      id.startsWith(ROWLESS_PREFIX) ? id.slice(ROWLESS_PREFIX.length) : entityIds.get(id),

    update(entityId) {
      const entry = byEntityId.get(entityId);
      if (!entry) return { mustRelist: wouldJoin(entities.get(entityId)) };
      const before = entry.accessory;
      const after = rebuild(entry);
      if (!after) return { mustRelist: true };
      if (isSame(before, after)) return {};
      entry.accessory = after;
      return { changed: after, mustRelist: !isSameInfo(before, after) };
    },
  };
}
