import { DAY, HOUR } from '@/domain/time';

import { getHub, waitFor } from './harness';
import { linkEachTest } from './harness/linkEachTest';
import { openPlatform } from './harness/openPlatform';

const hub = getHub();
const { getPlatform } = linkEachTest(hub);

async function readValues(entityId: string, from: number, to = Date.now() + 1) {
  const key = { accessoryId: await hub.getAccessoryId(entityId), metric: 'temp' as const };
  const [series] = await getPlatform().readHistory([key], { from, to });
  return series?.points ?? [];
}

it('starts with the value held, and marks the time that a sensor was silent', async () => {
  const sensor = 'sensor.bedroom_temperature';
  await waitFor(async () =>
    expect((await readValues(sensor, Date.now() - HOUR)).pop()?.value).toBe(19),
  );
  const from = Date.now();
  for (const value of ['20.5', 'unavailable', '22']) {
    await hub.drive(sensor, value);
    await hub.waitForState(sensor, value);
  }
  await waitFor(async () => {
    const points = await readValues(sensor, from);
    expect(points.map(({ value }) => value)).toEqual([19, 20.5, null, 22]);
    expect(points[0]?.at).toBe(from);
  });
});

it('joins hourly statistics in Fahrenheit, their gaps and the latest changes', async () => {
  const sensor = 'sensor.attic_temperature';
  const unit_of_measurement = '°F';
  const attributes = {
    device_class: 'temperature',
    state_class: 'measurement',
    unit_of_measurement,
  };
  const start = (Math.floor(Date.now() / HOUR) - 72) * HOUR;
  const row = (hours: number, mean: number) => ({
    start: new Date(start + hours * HOUR).toISOString(),
    mean,
    min: mean - 9,
    max: mean + 9,
  });
  await hub.ws({
    type: 'recorder/import_statistics',
    metadata: {
      statistic_id: sensor,
      source: 'recorder',
      name: null,
      mean_type: 1,
      has_sum: false,
      unit_class: 'temperature',
      unit_of_measurement,
    },
    stats: [row(0, 68), row(1, 77), row(5, 50)],
  });
  await hub.rest('POST', `states/${sensor}`, { state: '59', attributes });
  try {
    await waitFor(async () => {
      const points = await readValues(sensor, start + HOUR / 2, start + 7 * DAY);
      expect(points.slice(0, 5)).toEqual([
        { at: start + HOUR / 2, value: 20, min: 15, max: 25 },
        { at: start + HOUR, value: 25, min: 20, max: 30 },
        { at: start + 2 * HOUR, value: null },
        { at: start + 5 * HOUR, value: 10, min: 5, max: 15 },
        { at: start + 6 * HOUR, value: null },
      ]);
      expect(points.pop()?.value).toBe(15);
    });
  } finally {
    await hub.rest('DELETE', `states/${sensor}`);
  }
});

it('names the automation or the other user behind a change', async () => {
  const path = 'config/automation/config/cause';
  const lampId = await hub.getAccessoryId('light.bed_light');
  await hub.callService('light.turn_off', 'light.bed_light');
  const from = Date.now();
  await hub.rest('POST', path, {
    alias: 'Night walk',
    triggers: [{ trigger: 'state', entity_id: 'binary_sensor.hall_motion', to: 'on' }],
    actions: [{ action: 'light.turn_on', target: { entity_id: 'light.bed_light' } }],
  });
  const member = await openPlatform({ url: hub.url, token: hub.userToken });
  try {
    await hub.waitForState('automation.night_walk', 'on');
    await hub.drive('binary_sensor.hall_motion', 'on');
    await hub.waitForState('light.bed_light', 'on');
    await member.setState(lampId, { on: false });

    const expectCauses = (platform: typeof member, by: string) =>
      waitFor(async () => {
        const entries = await platform.listActivity([lampId], { from, to: Date.now() + 1 });
        expect(entries.slice(-2)).toMatchObject([
          { state: { on: true }, cause: { by: 'automation', name: 'Night walk' } },
          { state: { on: false }, cause: { by } },
        ]);
      });
    await expectCauses(getPlatform(), 'someone');
    await expectCauses(member, 'you');
  } finally {
    member.close();
    await hub.rest('DELETE', path);
  }
});
