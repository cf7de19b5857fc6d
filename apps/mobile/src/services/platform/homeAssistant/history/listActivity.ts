import type { ActivityEntry, Cause, TimeSpan } from '@/domain/history/history.typings';

import type { HubClient } from '../client.typings';
import { readState } from '../mappers';
import { getDomain } from '../mirror/entityStates';
import { asList, asNumber, asRecord, asText } from '../wireValues';
import { askRecorder } from './recorder';

/** Each named entity lengthens the hub's SQL query, so beyond this the rows are sifted here. */
const MOST_NAMED_ENTITIES = 300;

function readCause(client: HubClient, row: Record<string, unknown>): Cause | null {
  const origin = asText(row.context_entity_id) ?? '';
  const by = getDomain(origin);
  if (by === 'automation' || by === 'scene') {
    const entity = client.entities.get(origin);
    const name = entity ? client.getName(entity) : asText(row.context_name);
    if (name) return { by, name };
  }
  if (!row.context_user_id) return null;
  return { by: row.context_user_id === client.getFacts().userId ? 'you' : 'someone' };
}

export async function listActivity(
  client: HubClient,
  accessoryIds: string[],
  span: TimeSpan,
): Promise<ActivityEntry[]> {
  await client.ready();
  const wanted = new Map<string, string>();
  for (const accessoryId of accessoryIds) {
    const entityId = client.getAccessory(accessoryId) && client.getEntityId(accessoryId);
    if (entityId && getDomain(entityId) !== 'sensor') wanted.set(entityId, accessoryId);
  }
  if (wanted.size === 0) return [];

  const entity_ids = wanted.size <= MOST_NAMED_ENTITIES ? [...wanted.keys()] : undefined;
  const rows = await askRecorder(client, { type: 'logbook/get_events', entity_ids }, span);
  const { unit } = client.getFacts();

  return asList(rows).flatMap((item) => {
    const row = asRecord(item);
    const entityId = String(row.entity_id);
    const accessoryId = wanted.get(entityId);
    const seconds = asNumber(row.when);
    if (!accessoryId || seconds === undefined || typeof row.state !== 'string') return [];
    const attributes = { device_class: client.entities.get(entityId)?.attributes.device_class };
    return {
      accessoryId,
      at: Math.floor(seconds * 1000),
      state: readState(getDomain(entityId), { state: row.state, attributes }, unit),
      cause: readCause(client, row),
    };
  });
}
