import { canMeasure } from '@/domain/comfort/roomClimate';
import type { Series, SeriesKey, TimeSpan } from '@/domain/history/history.typings';
import { DAY, HOUR, MINUTE } from '@/domain/time/durations';

import type { HubClient } from '../client.typings';
import type { HubEntity } from '../mirror/entityStates';
import { asList, asRecord } from '../wireValues';
import { askRecorder } from './recorder';
import { dropLeadingGap, readChanges, readStatistics } from './seriesPoints';

/** Up to here every change is few enough to fetch. */
const LONGEST_RAW_SPAN = 3 * HOUR;
const LONGEST_FINE_SPAN = 2 * DAY;
/** The hub keeps five-minute rows for ten days, and hourly ones for good. */
const FINE_ROWS_KEPT = 9 * DAY;

async function fetchStatistics(client: HubClient, entities: HubEntity[], span: TimeSpan) {
  const length = span.to - span.from;
  const measured = entities.filter(({ attributes }) => attributes.state_class === 'measurement');
  if (length <= LONGEST_RAW_SPAN || measured.length === 0) return {};
  const isFine = length <= LONGEST_FINE_SPAN && Date.now() - span.from < FINE_ROWS_KEPT;
  const message = {
    type: 'recorder/statistics_during_period',
    statistic_ids: measured.map(({ entityId }) => entityId),
    period: isFine ? '5minute' : 'hour',
    types: ['mean', 'min', 'max'],
    units: { temperature: '°C' },
  };
  // One period earlier, to get the row that the span starts in.
  const from = span.from - (isFine ? 5 * MINUTE : HOUR);
  return asRecord(await askRecorder(client, message, { ...span, from }));
}

/** Fetches an entity's recorded changes. Entities that need the same request share it. */
function createChangeFetcher(client: HubClient, to: number) {
  const batches = new Map<string, { entityIds: Set<string>; reply: Promise<unknown> }>();

  function join(entityId: string, from: number, isFull: boolean) {
    const key = `${from} ${isFull}`;
    const entityIds = batches.get(key)?.entityIds ?? new Set<string>();
    const ask = () => {
      batches.delete(key);
      const message = {
        type: 'history/history_during_period',
        entity_ids: [...entityIds],
        minimal_response: !isFull,
        significant_changes_only: !isFull,
      };
      return askRecorder(client, message, { from, to });
    };
    const reply = batches.get(key)?.reply ?? Promise.resolve().then(ask);
    batches.set(key, { entityIds: entityIds.add(entityId), reply });
    return reply.then((rows) => asList(asRecord(rows)[entityId]));
  }

  return async function fetchChanges({ entityId, domain, attributes }: HubEntity, from: number) {
    if (from >= to) return [];
    // A thermostat's readings are attributes, which a minimal reply gives for the first row only.
    if (domain === 'climate') return join(entityId, from, true);
    const rows = await join(entityId, from, false);
    const recorded = asRecord(rows[0]).a;
    const unit = asRecord(recorded ?? attributes).unit_of_measurement;
    return unit === attributes.unit_of_measurement ? rows : join(entityId, from, true);
  };
}

/** Statistics as far as the hub has compiled them, and recorded changes from there on. */
export async function readHistory(
  client: HubClient,
  keys: SeriesKey[],
  span: TimeSpan,
): Promise<Series[]> {
  await client.ready();
  const { unit } = client.getFacts();
  const entities = keys.map(({ accessoryId, metric }) => {
    const accessory = client.getAccessory(accessoryId);
    const entityId = accessory && canMeasure(accessory, metric) && client.getEntityId(accessoryId);
    return entityId ? client.entities.get(entityId) : undefined;
  });
  const known = entities.flatMap((entity) => entity ?? []);
  const statistics = await fetchStatistics(client, known, span);
  const fetchChanges = createChangeFetcher(client, span.to);

  return Promise.all(
    keys.map(async ({ accessoryId, metric }, index) => {
      const entity = entities[index];
      if (!entity) return { accessoryId, metric, points: [] };
      const { points, until } = readStatistics(statistics[entity.entityId], span);
      const rows = await fetchChanges(entity, until);
      const rest = readChanges(rows, { entity, metric, unit, span: { from: until, to: span.to } });
      const hasGap = until < span.to && rest[0]?.at !== until;
      const gap = hasGap ? [{ at: until, value: null }] : [];
      return { accessoryId, metric, points: dropLeadingGap([...points, ...gap, ...rest]) };
    }),
  );
}
