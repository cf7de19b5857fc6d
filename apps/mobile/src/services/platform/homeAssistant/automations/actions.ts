import type { StateChange } from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import type { Automation } from '@/domain/routines/automation.typings';
import type { AutomationDraft } from '@/domain/routines/rule.schema';

import type { HubClient } from '../client.typings';
import { planCalls } from '../commands';
import { ALARM_STATES } from '../mappers/alarm';
import { readCelsius } from '../mappers/attributes';
import { CLIMATE_MODES } from '../mappers/climate';
import { readBrightness, readColor } from '../mappers/light';
import { getDomain } from '../mirror/entityStates';
import { asNumber, asPercent, asRecord, compact, lookUp } from '../wireValues';
import { requireEntity } from './accessoryTests';
import { isEnabled, isInDoubt, toEntityIds, toList, type Item } from './syntax';

type ReadCall = (data: Item, unit: TemperatureUnit) => StateChange;

function readTurnOn(data: Item): StateChange {
  if (data.brightness === 0 || data.brightness_pct === 0) return { on: false };
  return {
    on: true,
    brightness: asPercent(data.brightness_pct) ?? readBrightness(data.brightness),
    color: readColor(data.hs_color),
    kelvin: asNumber(data.color_temp_kelvin),
    speed: asPercent(data.percentage),
  };
}

/** By service. */
const CALLS: Record<string, ReadCall> = {
  turn_on: readTurnOn,
  turn_off: () => ({ on: false }),
  set_percentage: (data) => ({ speed: asPercent(data.percentage) }),
  set_hvac_mode: (data) => ({ mode: lookUp(CLIMATE_MODES, data.hvac_mode) }),
  set_temperature: (data, unit) => ({
    mode: lookUp(CLIMATE_MODES, data.hvac_mode),
    targetTemp: readCelsius(data.temperature, unit),
    targetLow: readCelsius(data.target_temp_low, unit),
    targetHigh: readCelsius(data.target_temp_high, unit),
  }),
  open_cover: () => ({ open: true }),
  close_cover: () => ({ open: false }),
  set_cover_position: (data) => ({ position: asPercent(data.position) }),
  set_cover_tilt_position: (data) => ({ tilt: asPercent(data.tilt_position) }),
  lock: () => ({ locked: true }),
  unlock: () => ({ locked: false }),
};

const POWERED_DOMAINS = ['light', 'switch', 'fan'];

function readChange(client: HubClient, entityId: string, service: string, data: Item): StateChange {
  const domain = getDomain(entityId);
  if (domain === 'alarm_control_panel') {
    const state = lookUp(ALARM_STATES, service.replace('alarm_', '').replace('arm', 'armed'));
    return compact({ alarm: state as StateChange['alarm'] });
  }
  if (service.startsWith('turn_') && !POWERED_DOMAINS.includes(domain)) return {};
  const { unit } = client.getFacts();
  return compact(lookUp(CALLS, service)?.(data, unit) ?? {});
}

/** The hub's own editor writes many calls as actions of a device. */
function toCall(client: HubClient, item: Item): Item {
  if (!item.device_id || !item.domain) return item;
  const entityId = client.getEntityId(String(item.entity_id)) ?? item.entity_id;
  return { action: `${item.domain}.${item.type}`, target: { entity_id: entityId }, data: item };
}

function listTargets(client: HubClient, domain: string, target: Item): string[] {
  const named = toEntityIds(target.entity_id);
  const rooms = toList(target.area_id);
  if (rooms.length === 0 && !named.includes('all')) return named;
  const isReached = (entityId: string) =>
    named.includes('all') ||
    rooms.includes(client.getAccessory(client.getId(entityId))?.roomPlatformId);
  return [
    ...named,
    ...client.entities
      .list(domain)
      .map((it) => it.entityId)
      .filter(isReached),
  ];
}

/** What the first steps do. Nothing is known from the first wait, branch or condition on. */
export function readActions(
  client: HubClient,
  items: Item[],
): Pick<Automation, 'sceneIds' | 'actions'> {
  const sceneIds: string[] = [];
  const changes = new Map<string, StateChange>();
  for (const item of items.filter(isEnabled)) {
    if (item.variables || item.event || isInDoubt(item)) continue;
    const { action, target, data } = toCall(client, item);
    if (typeof action !== 'string') break;
    const [domain = '', service = ''] = action.split('.');
    for (const entityId of listTargets(client, domain, asRecord(target))) {
      if (domain !== 'homeassistant' && domain !== getDomain(entityId)) continue;
      const id = client.getId(entityId);
      if (getDomain(entityId) === 'scene' && service === 'turn_on') sceneIds.push(id);
      const change =
        client.getAccessory(id) && readChange(client, entityId, service, asRecord(data));
      if (!change || Object.keys(change).length === 0) continue;
      changes.set(id, change.on === false ? change : { ...changes.get(id), ...change });
    }
  }
  return {
    sceneIds,
    actions: [...changes].map(([accessoryId, state]) => ({ accessoryId, state })),
  };
}

export function writeActions(client: HubClient, { sceneId, actions }: AutomationDraft): Item[] {
  const scenes = sceneId === null ? [] : [requireEntity(client, sceneId).entityId];
  const calls = [
    ...scenes.map((entityId) => ({ action: 'scene.turn_on', entityId, data: {} })),
    ...actions.flatMap((action) => planCalls(client, action)),
  ];
  return calls.map(({ action, entityId, data }) => ({
    action,
    target: { entity_id: entityId },
    data,
  }));
}
