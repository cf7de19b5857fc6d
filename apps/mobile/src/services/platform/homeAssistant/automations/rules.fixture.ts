import type { Accessory } from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import type { Automation } from '@/domain/routines/automation.typings';

import type { HubClient } from '../client.typings';
import { describeEntity, readState } from '../mappers';
import { getDomain, type HubEntity } from '../mirror/entityStates';
import { readBehaviour } from './rules';

type States = Record<string, [state: string, attributes?: Record<string, unknown>]>;

/** A client that only knows some states, in Rome. Each id is the entity id. */
export function createStateClient(states: States = {}, unit: TemperatureUnit = 'C') {
  const entities = Object.entries(states).map(([entityId, [state, attributes = {}]]): HubEntity => {
    return {
      entityId,
      domain: getDomain(entityId),
      state,
      attributes,
      changedAt: null,
      updatedAt: null,
    };
  });
  const get = (id: string) => entities.find(({ entityId }) => entityId === id);

  function getAccessory(id: string): Accessory | undefined {
    const entity = get(id);
    const shape = entity && describeEntity(entity, { name: id, unit });
    if (!shape) return undefined;
    const state = readState(entity.domain, entity, unit);
    return {
      ...shape,
      id,
      name: id,
      roomPlatformId: 'hall',
      state,
      reachable: true,
      changedAt: null,
    };
  }

  const client: Partial<HubClient> = {
    entities: {
      get,
      list: (domain) => entities.filter((it) => it.domain === domain),
      onChange: () => () => {},
    },
    getFacts: () => ({ isAdmin: true, userId: null, unit, timeZone: 'Europe/Rome' }),
    getId: (entityId) => entityId,
    getEntityId: (id) => get(id)?.entityId,
    getAccessory,
  };
  return client as HubClient;
}

export function readAutomation(config: object, client = createStateClient()): Automation {
  return { id: 'test', name: 'Test', enabled: true, ...readBehaviour(client, { ...config }) };
}
