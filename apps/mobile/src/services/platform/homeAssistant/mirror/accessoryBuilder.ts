import type { Accessory, AccessoryState } from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';

import { describeEntity, readState, type Judgements } from '../mappers';
import { readUnit } from '../mappers/attributes';
import { listGroupMembers } from '../mappers/falseDevices';
import { asText } from '../wireValues';
import type { HubEntity } from './entityStates';
import type { EntityRow, Registries } from './registries';

/** Marks the id of an entity that has no registry row, and so no id that survives a rename. */
export const ROWLESS_PREFIX = 'entity:';

export interface AccessorySource {
  /** Its state, or a stand-in while it has none. */
  entity: HubEntity;
  /** The battery sensors of its device, if it is the device's main accessory. */
  batteries: HubEntity[];
  /** How it was last listed. */
  previous: Accessory | undefined;
}

export function getStableId({ entities }: Registries, entityId: string): string {
  return entities.get(entityId)?.id ?? ROWLESS_PREFIX + entityId;
}

export function getUnit({ config }: Registries): TemperatureUnit {
  return readUnit(config.unit_system.temperature) ?? 'C';
}

/** The hub's name for an entity, and failing that one made as the hub would make it. */
export function getName({ entities, devices }: Registries, entity: HubEntity): string {
  const given = asText(entity.attributes.friendly_name);
  if (given) return given;
  const row = entities.get(entity.entityId);
  const device = devices.get(row?.deviceId ?? '');
  const registered = [device?.name_by_user ?? device?.name, row?.name].filter(Boolean).join(' ');
  const spelled = entity.entityId.slice(entity.domain.length + 1).replace(/_/g, ' ');
  return registered || spelled.charAt(0).toUpperCase() + spelled.slice(1);
}

function findAreaId({ devices }: Registries, row: EntityRow | undefined): string | null {
  const device = devices.get(row?.deviceId ?? '');
  const parent = devices.get(device?.parent_device_id ?? '');
  return row?.areaId ?? device?.area_id ?? parent?.area_id ?? null;
}

export function createAccessoryBuilder(registries: Registries) {
  const unit = getUnit(registries);
  const judgements: Judgements = new Map();
  const roomNames = new Map(registries.areas.map(({ area_id, name }) => [area_id, name]));

  function readCharge(batteries: HubEntity[]): AccessoryState {
    return Object.assign({}, ...batteries.map((each) => readState(each.domain, each, unit)));
  }

  /** Null for an entity that is no accessory. */
  return function build({ entity, batteries, previous }: AccessorySource): Accessory | null {
    const row = registries.entities.get(entity.entityId);
    const areaId = findAreaId(registries, row);
    const roomName = roomNames.get(areaId ?? '');
    const reachable = entity.state !== 'unavailable';
    // Most attributes go with the device, and what it was last seen to be still holds.
    const remembered = reachable ? undefined : previous;
    const isNamed = asText(entity.attributes.friendly_name) && !entity.attributes.restored;
    const name = remembered && !isNamed ? remembered.name : getName(registries, entity);
    const surroundings = {
      name,
      roomName,
      unit,
      platform: row?.platform,
      hasDefaultCode: row?.hasDefaultCode,
      isService: registries.devices.get(row?.deviceId ?? '')?.entry_type === 'service',
    };
    const shape = remembered ?? describeEntity(entity, surroundings, judgements);
    if (!shape) return null;

    const state = readState(entity.domain, entity, unit);
    const memberIds = listGroupMembers(entity.attributes)?.map((id) => getStableId(registries, id));
    return {
      id: getStableId(registries, entity.entityId),
      name,
      type: shape.type,
      kind: shape.kind,
      roomPlatformId: roomName === undefined ? null : areaId,
      traits: memberIds ? { ...shape.traits, memberIds } : shape.traits,
      state: reachable && batteries.length > 0 ? { ...state, ...readCharge(batteries) } : state,
      reachable,
      changedAt: entity.changedAt,
    };
  };
}
