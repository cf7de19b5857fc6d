import type { TimeSpan } from '@/domain/history/history.typings';
import type { AutomationRun } from '@/domain/routines/automation.typings';
import { isWithin, SECOND } from '@/domain/time';

import type { HubClient } from '../client.typings';
import { getConfigId } from '../configItems';
import { askRecorder } from '../history/recorder';
import type { HubEntity } from '../mirror/entityStates';
import { asList, asNumber, asRecord } from '../wireValues';

/** The logbook, the trace and the entity each note the start of one run at their own moment. */
const SAME_RUN_MS = SECOND;

const readTime = (value: unknown) => Date.parse(String(value));

const toRows = (reply: unknown) => asList(reply).map(asRecord);

function groupTimes(entries: [key: unknown, at: number][]): Map<unknown, number[]> {
  const times = new Map<unknown, number[]>();
  for (const [key, at] of entries) {
    if (!times.has(key)) times.set(key, []);
    times.get(key)?.push(at);
  }
  return times;
}

export async function listRuns(
  client: HubClient,
  entities: HubEntity[],
  span: TimeSpan,
): Promise<AutomationRun[]> {
  if (entities.length === 0) return [];
  const entityIds = entities.map(({ entityId }) => entityId);
  const [rows, traces] = await Promise.all([
    askRecorder(client, { type: 'logbook/get_events', entity_ids: entityIds }, span).then(toRows),
    // Traces only add the outcome, so the runs stand without them.
    client.getFacts().isAdmin
      ? client.send({ type: 'trace/list', domain: 'automation' }).then(toRows, () => [])
      : [],
  ]);
  const logged = groupTimes(
    rows
      // A row with a state is a switching on or off.
      .filter((row) => row.state === undefined)
      .map((row) => [row.entity_id, Math.round((asNumber(row.when) ?? NaN) * SECOND)]),
  );
  const failures = groupTimes(
    traces
      .filter((trace) => trace.script_execution === 'error')
      .map((trace) => [trace.item_id, readTime(asRecord(trace.timestamp).start)]),
  );
  const isAmong = (times: number[] | undefined, at: number) =>
    !!times?.some((other) => Math.abs(other - at) < SAME_RUN_MS);

  return entities
    .flatMap((entity) => {
      const times = logged.get(entity.entityId) ?? [];
      // The logbook lags by some seconds, and a hub need not keep one.
      const latest = readTime(entity.attributes.last_triggered);
      const automationId = client.getId(entity.entityId);
      return (isAmong(times, latest) ? times : [...times, latest])
        .filter((at) => isWithin(at, span))
        .map((at) => ({
          automationId,
          at,
          failed: isAmong(failures.get(getConfigId(entity)), at),
        }));
    })
    .sort((a, b) => a.at - b.at);
}
