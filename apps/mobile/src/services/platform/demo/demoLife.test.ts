import { NO_FAULTS } from '@/domain/platform/demo.typings';
import type { AutomationDraft } from '@/domain/routines/rule.schema';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { createMemoryStorage, openDemo } from './demo.fixture';

const TEN_PM = Date.parse('2027-01-06T22:00+01:00');
const EVENING = { from: TEN_PM - 10 * MINUTE, to: TEN_PM + 10 * MINUTE };

const when = (
  trigger: AutomationDraft['trigger'],
  accessoryId: string,
  on: boolean,
): AutomationDraft => ({
  id: null,
  name: 'Test',
  trigger,
  conditions: [],
  sceneId: null,
  actions: [{ accessoryId, state: { on } }],
});

beforeEach(() => jest.useFakeTimers({ now: TEN_PM - 5 * MINUTE }));
afterEach(() => jest.useRealTimers());

describe('the demo home', () => {
  it('runs an automation on its minute, and says what switched the outlet', async () => {
    const demo = await openDemo();
    jest.advanceTimersByTime(5 * MINUTE - 1);
    expect(await demo.getState('dishwasher-outlet')).toEqual({ on: false });
    jest.advanceTimersByTime(1);
    expect(await demo.listRuns(EVENING)).toEqual([
      { automationId: 'dishwasher', at: TEN_PM, failed: false },
    ]);
    expect(await demo.listActivity(['dishwasher-outlet'], EVENING)).toMatchObject([
      { state: { on: true }, cause: { by: 'automation', name: 'Dishwasher' } },
    ]);
  });

  it('passes over a skipped run, also after a restart, and makes the next', async () => {
    const storage = createMemoryStorage();
    const before = await openDemo({ storage });
    const pause = { from: TEN_PM - 2 * MINUTE, to: TEN_PM + 30 * SECOND };
    await before.holdSkip({
      id: 's',
      automationId: 'dishwasher',
      occurrence: TEN_PM,
      createdAt: 0,
      pause,
    });
    before.close();
    const demo = await openDemo({ storage });
    jest.advanceTimersByTime(DAY + 10 * MINUTE);
    const runs = await demo.listRuns({ from: EVENING.from, to: Date.now() });
    expect(runs.filter((run) => run.automationId === 'dishwasher').map((run) => run.at)).toEqual([
      TEN_PM + DAY,
    ]);
  });

  it('fires on a state and on a threshold', async () => {
    const demo = await openDemo();
    await demo.setState('garage-door', { open: true });
    expect(await demo.getState('garage-door')).toEqual({ open: true, moving: 'opening' });
    expect(await demo.getState('garage-light')).toEqual({ on: true });

    const warm = {
      kind: 'threshold',
      accessoryId: 'study-radiator',
      metric: 'temp',
      side: 'above',
      value: 18,
    } as const;
    await demo.saveAutomation(when(warm, 'terrace-sprinkler', true));
    await demo.setState('study-radiator', { targetTemp: 22 });
    expect(await demo.getState('terrace-sprinkler')).toEqual({ on: false });
    jest.advanceTimersByTime(HOUR / 2);
    expect(await demo.getState('terrace-sprinkler')).toEqual({ on: true });
  });

  it('stops two automations that set each other off', async () => {
    const demo = await openDemo();
    const accessoryId = 'garage-light';
    await demo.saveAutomation(
      when({ kind: 'state', accessoryId, state: 'on' }, accessoryId, false),
    );
    await demo.saveAutomation(
      when({ kind: 'state', accessoryId, state: 'off' }, accessoryId, true),
    );
    await demo.setState(accessoryId, { on: true });
    expect(await demo.listRuns(EVENING)).toHaveLength(2);
  });

  it('dries the bathroom while its fan runs', async () => {
    const demo = await openDemo();
    await demo.setState('bathroom-fan', { on: true });
    jest.advanceTimersByTime(HOUR / 2);
    expect((await demo.getState('bathroom-humidity'))?.humidity).toBeLessThan(65);
  });

  it('takes a moment to unlock', async () => {
    const demo = await openDemo();
    await demo.setState('front-door-lock', { locked: false });
    expect(await demo.getState('front-door-lock')).toEqual({ battery: 82, lockPhase: 'unlocking' });
    jest.advanceTimersByTime(SECOND);
    expect(await demo.getState('front-door-lock')).toEqual({ battery: 82, locked: false });
  });

  it('holds changes back while the link is lost, and tells each once on its return', async () => {
    const demo = await openDemo();
    const heard = jest.fn();
    demo.subscribe('kitchen-smoke', heard);
    demo.setFaults({ ...NO_FAULTS, offline: true });
    demo.startIncident('smoke');
    expect(heard).not.toHaveBeenCalled();
    demo.setFaults(NO_FAULTS);
    expect(heard).toHaveBeenCalledTimes(1);
  });

  it('keeps one timer while idle, and none once closed', async () => {
    const demo = await openDemo();
    jest.advanceTimersByTime(HOUR);
    expect(jest.getTimerCount()).toBe(1);
    demo.close();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps what the user saved and deleted, and translates the rest', async () => {
    const storage = createMemoryStorage();
    const before = await openDemo({ storage });
    await before.saveScene({
      id: null,
      name: ' Mine ',
      actions: [{ accessoryId: 'hall-light', state: { on: true } }],
    });
    await before.deleteScene('film');
    const names = (await (await openDemo({ storage, language: 'it' })).listScenes()).map(
      ({ name }) => name,
    );
    expect(names).toEqual(['Cena', 'Lettura', 'Mattino', 'Nanna', 'Luci spente', 'Mine']);
  });

  it('sets aside stored routines that it cannot read', async () => {
    const storage = createMemoryStorage({ scenes: 'garbled' });
    await (await openDemo({ storage })).deleteScene('film');
    expect(await storage.read()).toMatchObject({ setAside: { scenes: 'garbled' } });
  });
});
