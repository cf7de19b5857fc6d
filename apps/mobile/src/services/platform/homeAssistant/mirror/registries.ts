import * as v from 'valibot';

import { getFailure, PlatformError } from '@/domain/platform/platformError';

import type { Session } from '../link/link.typings';
import { BULK_TIMEOUT_MS } from '../link/timeouts';
import { asRecord, asText, compact } from '../wireValues';

const text = v.fallback(v.nullable(v.string()), null);
const number = v.fallback(v.nullable(v.number()), null);
const flag = v.fallback(v.boolean(), false);

const ConfigSchema = v.object({
  location_name: v.fallback(v.string(), 'Home Assistant'),
  latitude: number,
  longitude: number,
  time_zone: v.fallback(v.string(), 'UTC'),
  unit_system: v.fallback(v.object({ temperature: v.string() }), { temperature: '°C' }),
  state: text,
  safe_mode: flag,
  recovery_mode: flag,
});

const UserSchema = v.object({ id: text, is_admin: flag });

const FloorSchema = v.object({ floor_id: v.string(), name: v.string(), level: number });

const AreaSchema = v.object({
  area_id: v.string(),
  name: v.string(),
  floor_id: text,
  temperature_entity_id: text,
  humidity_entity_id: text,
});

const DeviceSchema = v.object({
  id: v.string(),
  area_id: text,
  name: text,
  name_by_user: text,
  parent_device_id: text,
  entry_type: text,
});

export type HubConfig = v.InferOutput<typeof ConfigSchema>;
export type DeviceRow = v.InferOutput<typeof DeviceSchema>;

export interface EntityRow {
  /** Survives a rename of the entity id. */
  id: string;
  entityId: string;
  /** The integration that provides it. */
  platform: string | undefined;
  deviceId: string | undefined;
  areaId: string | undefined;
  /** Its own name, without its device's. */
  name: string | undefined;
  /** Neither disabled, hidden, a setting nor a diagnostic. */
  isOffered: boolean;
  /** The hub fills in a lock's or alarm's code. The code itself is never kept. */
  hasDefaultCode: boolean;
}

export interface Registries {
  config: HubConfig;
  user: v.InferOutput<typeof UserSchema>;
  floors: v.InferOutput<typeof FloorSchema>[];
  areas: v.InferOutput<typeof AreaSchema>[];
  /** By device id. */
  devices: Map<string, DeviceRow>;
  /** By entity id. */
  entities: Map<string, EntityRow>;
}

export type RegistryName = keyof Registries;

function keepValid<Schema extends v.GenericSchema>(schema: Schema, rows: unknown) {
  return requireList(rows).flatMap((row) => {
    const result = v.safeParse(schema, row);
    return result.success ? [result.output] : [];
  });
}

/** A broken reply must not pass for an empty list, which would say that everything was removed. */
function requireList(reply: unknown): unknown[] {
  if (!Array.isArray(reply)) throw new PlatformError('notAHub');
  return reply;
}

/** The longest list by far, so it is read without a schema. */
function readEntityRows(reply: unknown): Map<string, EntityRow> {
  const rows = new Map<string, EntityRow>();
  for (const item of requireList(reply)) {
    const row = asRecord(item);
    const { id, entity_id: entityId } = row;
    if (typeof id !== 'string' || typeof entityId !== 'string') continue;
    const { lock, alarm_control_panel: alarm } = asRecord(row.options);
    rows.set(entityId, {
      id,
      entityId,
      platform: asText(row.platform),
      deviceId: asText(row.device_id),
      areaId: asText(row.area_id),
      name: asText(row.name) ?? asText(row.original_name),
      isOffered: !row.disabled_by && !row.hidden_by && !row.entity_category,
      hasDefaultCode: Boolean(asRecord(lock ?? alarm).default_code),
    });
  }
  return rows;
}

/** Each registry's command, the event that outdates it, and its reader. */
export const REGISTRIES: {
  [Name in RegistryName]: { type: string; event?: string; read(reply: unknown): Registries[Name] };
} = {
  config: {
    type: 'get_config',
    event: 'core_config_updated',
    read: (reply) => v.parse(ConfigSchema, asRecord(reply)),
  },
  user: { type: 'auth/current_user', read: (reply) => v.parse(UserSchema, asRecord(reply)) },
  floors: {
    type: 'config/floor_registry/list',
    event: 'floor_registry_updated',
    read: (reply) => keepValid(FloorSchema, reply),
  },
  areas: {
    type: 'config/area_registry/list',
    event: 'area_registry_updated',
    read: (reply) => keepValid(AreaSchema, reply),
  },
  devices: {
    type: 'config/device_registry/list',
    event: 'device_registry_updated',
    read: (reply) => new Map(keepValid(DeviceSchema, reply).map((row) => [row.id, row])),
  },
  entities: {
    type: 'config/entity_registry/list',
    event: 'entity_registry_updated',
    read: readEntityRows,
  },
};

export const REGISTRY_NAMES = Object.keys(REGISTRIES) as RegistryName[];

/** Asks for all of them at once. */
export async function fetchRegistries<Name extends RegistryName>(session: Session, names: Name[]) {
  const fetchOne = async (name: Name) => {
    const { type, read } = REGISTRIES[name];
    const reply = await session.send({ type }, BULK_TIMEOUT_MS).catch((error: unknown) => {
      // Hubs from before 2024.4 have no floors.
      if (name === 'floors' && getFailure(error) === 'unsupported') return [];
      throw error;
    });
    return [name, read(reply)] as const;
  };
  return Object.fromEntries(await Promise.all(names.map(fetchOne))) as Pick<Registries, Name>;
}

/**
 * The attributes that the registry remembers for entities that have no state yet. The list leaves
 * them out, and without its class a sensor cannot be told from any other.
 */
export async function fetchRememberedAttributes(session: Session, entityIds: string[]) {
  const message = { type: 'config/entity_registry/get_entries', entity_ids: entityIds };
  // They only fill in until the states arrive, so the home can do without.
  const reply = await session.send(message, BULK_TIMEOUT_MS).catch(() => ({}));
  return new Map(
    Object.entries(asRecord(reply)).map(([entityId, entry]) => {
      const { capabilities, device_class, original_device_class } = asRecord(entry);
      const deviceClass = device_class ?? original_device_class ?? undefined;
      return [entityId, compact({ ...asRecord(capabilities), device_class: deviceClass })];
    }),
  );
}
