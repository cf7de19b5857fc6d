import type { ActivityEntry, Cause, TimeSpan } from '@/domain/history/history.typings';
import { MINUTE } from '@/domain/time/durations';

import type { HubClient } from '../client.typings';
import { readState } from '../mappers';
import { getDomain, type HubEntity } from '../mirror/entityStates';
import { asList, asNumber, asRecord, asText } from '../wireValues';
import { askRecorder } from './recorder';

/** Each named entity lengthens the hub's SQL query, so beyond this the rows are sifted here. */
const MOST_NAMED_ENTITIES = 300;
/** How long after a scene has run one of its members may still be getting there. */
const SCENE_REACH = MINUTE;

type Row = Record<string, unknown>;

/** A row says that a scene caused it, but not which. This finds the run that it follows. */
function createSceneTracker() {
  const lastRuns = new Map<unknown, { scene: HubEntity; at: number }>();
  return {
    noteRun(scene: HubEntity, at: number) {
      for (const member of asList(scene.attributes.entity_id)) lastRuns.set(member, { scene, at });
    },
    findScene(row: Row, at: number): HubEntity | undefined {
      const run = row.context_domain === 'scene' ? lastRuns.get(row.entity_id) : undefined;
      return run && at - run.at <= SCENE_REACH ? run.scene : undefined;
    },
  };
}

function readCause(client: HubClient, row: Row, scene: HubEntity | undefined): Cause | null {
  const name = asText(row.context_name);
  if (row.context_domain === 'automation' && name) return { by: 'automation', name };
  if (scene) return { by: 'scene', name: client.getName(scene) };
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

  const named = [...wanted.keys(), ...client.entities.list('scene').map((each) => each.entityId)];
  const entity_ids = named.length <= MOST_NAMED_ENTITIES ? named : undefined;
  const rows = await askRecorder(client, { type: 'logbook/get_events', entity_ids }, span);
  const { unit } = client.getFacts();
  const scenes = createSceneTracker();

  return asList(rows).flatMap((item) => {
    const row = asRecord(item);
    const entity = client.entities.get(String(row.entity_id));
    const seconds = asNumber(row.when);
    if (!entity || seconds === undefined || typeof row.state !== 'string') return [];
    const at = Math.floor(seconds * 1000);
    if (entity.domain === 'scene') scenes.noteRun(entity, at);
    const accessoryId = wanted.get(entity.entityId);
    if (!accessoryId) return [];
    const attributes = { device_class: entity.attributes.device_class };
    const state = readState(entity.domain, { state: row.state, attributes }, unit);
    return { accessoryId, at, state, cause: readCause(client, row, scenes.findScene(row, at)) };
  });
}
