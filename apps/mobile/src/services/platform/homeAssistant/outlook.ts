import type { TimeSpan } from '@/domain/history/history.typings';
import type {
  CalendarEvent,
  WeatherCondition,
  WeatherFeed,
} from '@/domain/outlook/outlook.typings';
import type { OutlookPlatform } from '@/domain/platform/platform.typings';
import { getFailure } from '@/domain/platform/platformError';
import { moment } from '@/domain/time';

import type { HubClient } from './client.typings';
import { COMMAND_TIMEOUT_MS, withTimeout } from './link/timeouts';
import { readCelsius, readUnit } from './mappers/attributes';
import type { HubEntity } from './mirror/entityStates';
import { asList, asRecord, asText, lookUp } from './wireValues';

const CONDITIONS: Record<string, WeatherCondition> = {
  sunny: 'sunny',
  'clear-night': 'clearNight',
  partlycloudy: 'partlyCloudy',
  cloudy: 'cloudy',
  fog: 'fog',
  rainy: 'rain',
  pouring: 'pouring',
  snowy: 'snow',
  'snowy-rainy': 'sleet',
  hail: 'hail',
  lightning: 'storm',
  'lightning-rainy': 'storm',
  windy: 'windy',
  'windy-variant': 'windy',
  exceptional: 'exceptional',
};

const BARE_DATE = /^\d{4}-\d\d-\d\d$/;

/** The socket gives a time as text, and REST as `{dateTime}` or `{date}`. */
function readTime(value: unknown): string {
  const { dateTime, date } = asRecord(value);
  return asText(value) ?? asText(dateTime ?? date) ?? '';
}

export function readCalendarEvent(item: unknown, id: string, zone: string): CalendarEvent | null {
  const event = asRecord(item);
  const toInstant = (value: unknown) => moment.tz(readTime(value), moment.ISO_8601, zone).valueOf();
  const start = toInstant(event.start);
  const end = toInstant(event.end);
  if (Number.isNaN(start) || Number.isNaN(end)) return null;
  const allDay = BARE_DATE.test(readTime(event.start));
  return { id, title: asText(event.summary) ?? '', start, end, allDay };
}

export function createOutlook(client: HubClient): OutlookPlatform {
  client.entities.onChange(({ domain }) => domain === 'weather' && client.emit('weather'));

  const listOffered = (domain: string) =>
    client.entities.list(domain).filter(({ entityId }) => client.isOffered(entityId));

  function describeFeed(entity: HubEntity): WeatherFeed {
    const { entityId, state, attributes, updatedAt: fetchedAt } = entity;
    const condition = lookUp(CONDITIONS, state);
    const unit = readUnit(attributes.temperature_unit) ?? client.getFacts().unit;
    const temperature = readCelsius(attributes.temperature, unit) ?? null;
    return {
      id: client.getId(entityId),
      name: client.getName(entity),
      current: condition && fetchedAt !== null ? { temperature, condition, fetchedAt } : null,
    };
  }

  async function fetchEvents(entityId: string, span: TimeSpan): Promise<unknown> {
    const start = new Date(span.from).toISOString();
    const end = new Date(span.to).toISOString();
    let deliver: (event: unknown) => void;
    const first = new Promise((resolve) => (deliver = resolve));
    let unsubscribe;
    try {
      const message = { type: 'calendar/event/subscribe', entity_id: entityId, start, end };
      unsubscribe = await client.subscribe(message, (event) => deliver(event));
    } catch (error) {
      if (getFailure(error) !== 'unsupported') throw error;
      // Hubs from before 2026 have only the REST call, which CORS may block.
      return client.rest('GET', `calendars/${entityId}?start=${start}&end=${end}`);
    }
    return asRecord(await withTimeout(first, COMMAND_TIMEOUT_MS).finally(unsubscribe)).events;
  }

  return {
    async listWeather() {
      await client.ready();
      return listOffered('weather').map(describeFeed);
    },

    async listCalendarEvents(span) {
      await client.ready();
      const { timeZone } = client.getFacts();
      const calendars = listOffered('calendar').filter(({ state }) => state !== 'unavailable');
      const results = await Promise.allSettled(
        calendars.map(async ({ entityId }) =>
          asList(await fetchEvents(entityId, span)).flatMap(
            (item, index) => readCalendarEvent(item, `${entityId}/${index}`, timeZone) ?? [],
          ),
        ),
      );
      // One broken calendar does not hide the others.
      const [first] = results;
      const failedAll = results.every(({ status }) => status === 'rejected');
      if (failedAll && first?.status === 'rejected') throw first.reason;
      return results
        .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
        .filter(({ start, end }) => start < span.to && end >= span.from)
        .sort((a, b) => a.start - b.start);
    },
  };
}
