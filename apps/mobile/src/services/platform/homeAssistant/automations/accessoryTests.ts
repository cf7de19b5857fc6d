import { METRICS, readMetric } from '@/domain/comfort/comfortBands';
import { PlatformError } from '@/domain/platform/platformError';
import { readWatchedState } from '@/domain/routines/accessoryTests';
import type { StateTest, ThresholdTest } from '@/domain/routines/rule.schema';

import type { HubClient } from '../client.typings';
import { readState } from '../mappers';
import { ALARM_STATES } from '../mappers/alarm';
import { readUnit, writeCelsius } from '../mappers/attributes';
import { getClimateUnit } from '../mappers/climate';
import type { HubEntity } from '../mirror/entityStates';
import { asNumber, compact, findWord } from '../wireValues';
import { toEntityIds, toList, type Item } from './syntax';

const STATE_WORDS = [
  'on',
  'off',
  'open',
  'closed',
  'locked',
  'unlocked',
  ...Object.keys(ALARM_STATES),
];
const CLIMATE_ATTRIBUTES = { current_temperature: 'temp', current_humidity: 'humidity' };
const ZERO_CELSIUS_IN_KELVIN = 273.15;

function findEntity(client: HubClient, item: Item): HubEntity | undefined {
  const [entityId = '', ...others] = toEntityIds(item.entity_id);
  const isAccessory = others.length === 0 && client.getAccessory(client.getId(entityId));
  return isAccessory ? client.entities.get(entityId) : undefined;
}

export function requireEntity(client: HubClient, id: string): HubEntity {
  const entity = client.entities.get(client.getEntityId(id) ?? '');
  if (!entity) throw new PlatformError('noResponse');
  return entity;
}

/** What one of the hub's words means for an entity: `on` is an open door, but a lit lamp. */
function readWord(client: HubClient, { domain, attributes }: HubEntity, word: string) {
  return readWatchedState(readState(domain, { state: word, attributes }, client.getFacts().unit));
}

export function readStateTest(client: HubClient, item: Item, value: unknown): StateTest | null {
  const entity = findEntity(client, item);
  const [word, ...others] = toList(value);
  if (!entity || typeof word !== 'string' || others.length > 0 || item.attribute) return null;
  const state = readWord(client, entity, word);
  return state && { kind: 'state', accessoryId: client.getId(entity.entityId), state };
}

export function writeStateTest(client: HubClient, { accessoryId, state }: StateTest) {
  const entity = requireEntity(client, accessoryId);
  // The same word is tried first: a lock's `open` also means unlocked.
  const word = [state, ...STATE_WORDS].find((it) => readWord(client, entity, it) === state);
  if (!word) throw new PlatformError('unsupported');
  return { entityId: entity.entityId, word };
}

export function readThreshold(client: HubClient, item: Item): ThresholdTest | null {
  const entity = findEntity(client, item);
  const limit = asNumber(item.above ?? item.below);
  const isRange = item.above !== undefined && item.below !== undefined;
  if (!entity || limit === undefined || isRange || item.value_template) return null;

  // The limit is in the sensor's own unit, so it is read as if the sensor reported it.
  const { current_temperature, current_humidity, ...attributes } = entity.attributes;
  const reading = item.attribute
    ? { state: '', attributes: { ...attributes, [String(item.attribute)]: limit } }
    : { state: String(limit), attributes };
  const state = readState(entity.domain, reading, client.getFacts().unit);
  for (const metric of METRICS) {
    const value = readMetric(state, metric);
    if (value === undefined) continue;
    const side = item.above === undefined ? 'below' : 'above';
    return { kind: 'threshold', accessoryId: client.getId(entity.entityId), metric, side, value };
  }
  return null;
}

function writeTemperature(client: HubClient, { domain, attributes }: HubEntity, celsius: number) {
  const { unit } = client.getFacts();
  if (domain === 'climate') return writeCelsius(celsius, getClimateUnit(attributes, unit));
  if (attributes.unit_of_measurement === 'K') return celsius + ZERO_CELSIUS_IN_KELVIN;
  return writeCelsius(celsius, readUnit(attributes.unit_of_measurement) ?? unit);
}

export function writeThreshold(client: HubClient, test: ThresholdTest): Item {
  const { accessoryId, metric, side, value } = test;
  const entity = requireEntity(client, accessoryId);
  return compact({
    entity_id: entity.entityId,
    attribute: entity.domain === 'climate' ? findWord(CLIMATE_ATTRIBUTES, metric) : undefined,
    [side]: metric === 'temp' ? writeTemperature(client, entity, value) : value,
  });
}
