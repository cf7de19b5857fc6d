import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { TimeSpan } from '@/domain/history/history.typings';
import type { HomePlatform } from '@/domain/platform/platform.typings';
import { toDraft } from '@/domain/routines/automationDraft';
import type { AutomationDraft } from '@/domain/routines/rule.schema';
import { HOUR, MINUTE, moment, SECOND, WEEKDAYS } from '@/domain/time';

import { getHub, waitFor, type EntityState } from './harness';
import { openPlatform } from './harness/openPlatform';

const hub = getHub();
const LAMP = 'light.bed_light';
const TURN_ON = { action: 'light.turn_on', target: { entity_id: LAMP } };

let platform: HomePlatform;

const toClock = (at: number) => moment.tz(at, 'Europe/Rome').format('HH:mm:ss');
const getSecond = (ahead: number) => Math.ceil(Date.now() / SECOND + ahead) * SECOND;
const sleepUntil = (at: number) => sleep(Math.max(0, at - Date.now()));
const lastHour = () => ({ from: Date.now() - HOUR, to: Date.now() + MINUTE });
const find = async (id: string) => (await platform.listAutomations()).find((it) => it.id === id);

const listEntities = async () =>
  (await hub.ws<EntityState[]>({ type: 'get_states' })).filter(
    ({ entity_id, attributes }) => entity_id.startsWith('automation.') && !attributes.restored,
  );

/** Writes one as its owner would, outside the app. */
async function put(config: object) {
  const configId = randomUUID();
  await hub.rest('POST', `config/automation/config/${configId}`, { alias: configId, ...config });
  return waitFor(async () => {
    const automation = (await platform.listAutomations()).find(({ name }) => name === configId);
    const entityId = `automation.${configId.replace(/-/g, '_')}`;
    expect(automation?.id).toBe(await hub.getAccessoryId(entityId));
    return { ...automation!, configId, entityId };
  });
}

async function holdSkip(automationId: string, pause: TimeSpan) {
  const skip = {
    id: randomUUID(),
    automationId,
    occurrence: pause.to - SECOND,
    createdAt: Date.now(),
    pause,
  };
  await platform.holdSkip(skip);
  return skip;
}

const draftOf = (rule: Partial<AutomationDraft>): AutomationDraft => ({
  id: null,
  name: `Made ${randomUUID().slice(0, 8)}`,
  trigger: { kind: 'time', timeOfDay: 22 * HOUR, weekdays: [...WEEKDAYS] },
  conditions: [],
  sceneId: null,
  actions: [],
  ...rule,
});

beforeEach(async () => {
  await hub.resetDriven();
  await hub.callService('light.turn_off', LAMP);
  platform = await openPlatform(hub);
});

afterEach(async () => {
  platform.close();
  for (const { attributes } of await listEntities()) {
    await hub.rest('DELETE', `config/automation/config/${attributes.id}`);
  }
});

describe('automations', () => {
  it('come back from the hub as they were saved, with every kind of trigger, condition and action', async () => {
    const id = hub.getAccessoryId;
    const [lamp, door, lock, hvac, co2] = await Promise.all([
      id(LAMP),
      id('binary_sensor.entrance_door'),
      id('lock.entrance_lock'),
      id('climate.hvac'),
      id('sensor.bedroom_co2'),
    ]);
    const actions: AutomationDraft['actions'] = [
      {
        accessoryId: lamp,
        state: { on: true, brightness: 40, color: { hue: 200, saturation: 60 } },
      },
      { accessoryId: hvac, state: { mode: 'heat', targetTemp: 21.5 } },
      { accessoryId: await id('cover.hall_window'), state: { position: 30 } },
      { accessoryId: await id('fan.living_room_fan'), state: { on: false } },
      { accessoryId: lock, state: { locked: true } },
      { accessoryId: await id('alarm_control_panel.security'), state: { alarm: 'disarmed' } },
    ];
    const tests = [
      { kind: 'threshold', accessoryId: co2, metric: 'co2', side: 'above', value: 1200 },
      { kind: 'threshold', accessoryId: hvac, metric: 'temp', side: 'below', value: 17.5 },
      { kind: 'state', accessoryId: door, state: 'open' },
      { kind: 'state', accessoryId: lock, state: 'unlocked' },
    ] as const;
    const conditions: AutomationDraft['conditions'] = [
      ...tests,
      { kind: 'time', after: 22 * HOUR, before: 6 * HOUR, weekdays: ['sat', 'sun'] },
      { kind: 'time', after: 0, before: 0, weekdays: [...WEEKDAYS] },
      { kind: 'sun', isUp: false },
    ];
    const triggers: AutomationDraft['trigger'][] = [
      ...tests,
      { kind: 'time', timeOfDay: 7.5 * HOUR, weekdays: ['mon', 'fri'] },
      { kind: 'sun', event: 'sunset', offsetMin: -45 },
    ];

    let automationId: string | null = null;
    for (const trigger of triggers) {
      const draft = draftOf({ id: automationId, name: 'Everything', trigger, conditions, actions });
      automationId = await platform.saveAutomation(draft);
      const saved = await find(automationId);
      expect(saved).toMatchObject({ enabled: true, editable: true });
      expect(toDraft(saved!)).toEqual({ ...draft, id: automationId });
    }
    await platform.deleteAutomation(automationId!);
    expect(await platform.listAutomations()).toEqual([]);
  });

  it('run on the hub, but not for a sensor that only comes back online, nor once switched off', async () => {
    const door = 'binary_sensor.entrance_door';
    const id = await platform.saveAutomation(
      draftOf({
        trigger: { kind: 'state', accessoryId: await hub.getAccessoryId(door), state: 'open' },
        actions: [{ accessoryId: await hub.getAccessoryId(LAMP), state: { on: true } }],
      }),
    );
    for (const state of ['unavailable', 'on', 'off', 'on']) await hub.drive(door, state);
    await hub.waitForState(LAMP, 'on');
    await platform.enableAutomation(id, false);
    for (const state of ['off', 'on']) await hub.drive(door, state);
    expect(await find(id)).toMatchObject({ enabled: false });
    expect(await platform.listRuns(lastHour())).toMatchObject([
      { automationId: id, failed: false },
    ]);
  });

  it('report a run that ended in an error', async () => {
    const { id, entityId } = await put({
      triggers: [],
      actions: [{ action: 'light.no_such_thing' }],
    });
    await hub.callService('automation.trigger', entityId).catch(() => undefined);
    await waitFor(async () =>
      expect(await platform.listRuns(lastHour())).toMatchObject([
        { automationId: id, failed: true },
      ]),
    );
  });

  it('are edited in the old syntax without losing their other settings', async () => {
    const old = await put({
      description: 'Mine',
      mode: 'restart',
      trigger: { platform: 'time', at: '22:00' },
      action: { service: 'light.turn_on', entity_id: LAMP, data: { brightness_pct: 50 } },
    });
    await platform.saveAutomation({ ...toDraft(old)!, name: 'Renamed' });
    expect(await hub.rest('GET', `config/automation/config/${old.configId}`)).toEqual({
      id: old.configId,
      alias: 'Renamed',
      description: 'Mine',
      mode: 'restart',
      triggers: [{ trigger: 'time', at: '22:00:00' }],
      conditions: [],
      actions: [{ ...TURN_ON, data: { brightness: 128 } }],
    });
  });

  it('are read-only, and refuse a save, once they hold what the editor would lose', async () => {
    const triggers = [{ trigger: 'time', at: '22:00:00' }];
    const plain = await put({ triggers, actions: [TURN_ON] });
    const actions = [TURN_ON, { delay: 5 }];
    await hub.rest('POST', `config/automation/config/${plain.configId}`, {
      alias: plain.name,
      triggers,
      actions,
    });
    await waitFor(async () => expect(await find(plain.id)).toMatchObject({ editable: false }));
    await expect(platform.saveAutomation(toDraft(plain)!)).rejects.toMatchObject({
      reason: 'unsupported',
    });
  });

  it('are predicted from a blueprint, and never saved over it', async () => {
    const path = 'test/nightly.yaml';
    const yaml = JSON.stringify({
      blueprint: { name: 'Nightly', domain: 'automation' },
      triggers: [{ trigger: 'time', at: '22:00:00' }],
      actions: [TURN_ON],
    });
    await hub.ws({
      type: 'blueprint/save',
      domain: 'automation',
      path,
      yaml,
      allow_override: true,
    });
    const { id, triggers } = await put({ use_blueprint: { path, input: {} } });
    expect(triggers).toMatchObject([{ kind: 'time', timeOfDay: 22 * HOUR }]);
    await expect(platform.checkEditing(id)).rejects.toMatchObject({ reason: 'unsupported' });
    await expect(platform.checkEditing()).resolves.toBeUndefined();
  });

  it('show a user who is no administrator only their names and switches', async () => {
    const { id } = await put({
      triggers: [{ trigger: 'time', at: '22:00:00' }],
      actions: [TURN_ON],
    });
    const guest = await openPlatform({ url: hub.url, token: hub.userToken });
    try {
      expect(await guest.listAutomations()).toMatchObject([
        { id, enabled: true, triggers: null, editable: false },
      ]);
      expect(await guest.listRuns(lastHour())).toEqual([]);
      await expect(guest.checkEditing()).rejects.toMatchObject({ reason: 'notAllowed' });
    } finally {
      guest.close();
    }
  });
});

describe('a skip that the hub holds', () => {
  const putNightly = () =>
    put({
      triggers: [{ trigger: 'time', at: toClock(Date.now() + 12 * HOUR) }],
      actions: [TURN_ON],
    });

  it('stops one run with the app closed, and the next one happens', async () => {
    const [skipped, next] = [getSecond(12), getSecond(20)];
    const { id, entityId } = await put({
      triggers: [{ trigger: 'time', at: [skipped, next].map(toClock) }],
      actions: [TURN_ON],
    });
    const skip = await holdSkip(id, { from: skipped - 3 * SECOND, to: skipped + 3 * SECOND });
    expect(await platform.listSkips()).toEqual([skip]);
    expect((await platform.listAutomations()).map((it) => it.id)).toEqual([id]);
    platform.close();

    await sleepUntil(next);
    await hub.waitForState(LAMP, 'on');
    platform = await openPlatform(hub);
    const runs = await platform.listRuns(lastHour());
    expect(runs.map(({ at }) => at >= next)).toEqual([true]);
    const states = Object.fromEntries((await listEntities()).map((it) => [it.entity_id, it.state]));
    expect(states).toEqual({
      [entityId]: 'on',
      [`automation.skip_once_${skip.id.replace(/-/g, '_')}`]: 'off',
    });
  });

  it('can be taken back in mid-pause, and leaves nothing behind', async () => {
    const { id, entityId } = await putNightly();
    const skip = await holdSkip(id, { from: getSecond(-5), to: getSecond(300) });
    await hub.waitForState(entityId, 'off');
    await platform.releaseSkip(skip.id);
    expect(await listEntities()).toMatchObject([{ entity_id: entityId, state: 'on' }]);
  });

  it('leaves off an automation that the user had switched off', async () => {
    const { id, entityId } = await putNightly();
    await platform.enableAutomation(id, false);
    await holdSkip(id, { from: getSecond(-5), to: getSecond(5) });
    await waitFor(
      async () => expect((await listEntities()).map(({ state }) => state)).toEqual(['off', 'off']),
      90 * SECOND,
    );
    expect((await hub.getState(entityId)).state).toBe('off');
  });

  it('ends even if the hub restarts across the end of the pause', async () => {
    const { id, entityId } = await putNightly();
    const to = getSecond(6);
    await holdSkip(id, { from: getSecond(-5), to });
    await hub.waitForState(entityId, 'off');
    platform.close();
    await sleepUntil(to - SECOND);
    await hub.restart();
    await hub.waitForState(entityId, 'on');
  });
});
