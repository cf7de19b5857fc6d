import AsyncStorage from '@react-native-async-storage/async-storage';

import { PlatformError } from '@/domain/platform/platformError';
import type { Automation, AutomationPlatform } from '@/domain/routines/automation.typings';
import type { SkipOnce } from '@/domain/routines/rule.schema';
import { daily, inRome, makeAutomation, ROME } from '@/domain/schedule/schedule.fixture';
import { clearPrompts, usePromptStore } from '@/store/promptStore';
import { useSkipStore } from '@/store/routineStores';
import { loadHomeStores } from '@/store/scopes';

import { createSkipKeeper } from './skipKeeper';

jest.mock('../newId', () => ({ newId: () => `${Math.random()}` }));

const TONIGHT = {
  automationId: 'night',
  at: inRome('2027-01-06 22:00'),
  certain: true,
  bySun: false,
};

let automation: Automation;
let held: SkipOnce[];
let failure: PlatformError | null;

const platform = {
  listAutomations: async () => [automation],
  listSkips: async () => held,
  holdSkip: jest.fn(),
  releaseSkip: async (id) => void (held = held.filter((skip) => skip.id !== id)),
  async enableAutomation(_, enabled) {
    if (failure) throw failure;
    automation = { ...automation, enabled };
  },
} satisfies Partial<AutomationPlatform>;
const keeper = createSkipKeeper(platform as unknown as AutomationPlatform, ROME);
const getSkips = () => useSkipStore.getState().skips;

/** Starts the app afresh at a time, with nothing but what it had stored. */
async function startAt(time: string) {
  jest.setSystemTime(inRome(time));
  await loadHomeStores('another');
  await loadHomeStores('home');
  await keeper.settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  [automation, held, failure] = [makeAutomation(), [], null];
  platform.holdSkip.mockImplementation(async (skip: SkipOnce) => void held.push(skip));
  clearPrompts();
  await AsyncStorage.clear();
  await startAt('2027-01-06 20:00');
});
afterEach(() => jest.useRealTimers());

describe('a skip that the app holds', () => {
  beforeEach(() => keeper.skip(TONIGHT, 'app'));

  it('switches the automation off before its run, and on again after it', async () => {
    const enabled = [];
    for (const time of ['21:57', '21:58', '22:00', '22:01']) {
      await startAt(`2027-01-06 ${time}`);
      enabled.push(automation.enabled);
    }
    expect(enabled).toEqual([true, false, false, true]);
    expect(usePromptStore.getState().toasts).toEqual([]);
  });

  it.each(['21:59', '22:00:01'])(
    'is ended, and says so, two days after the app died at %s',
    async (time) => {
      await startAt(`2027-01-06 ${time}`);
      await startAt('2027-01-08 23:30');
      expect(automation.enabled).toBe(true);
      expect(usePromptStore.getState().toasts).toMatchObject([
        { text: expect.stringContaining('on again') },
      ]);
    },
  );

  it('keeps its duty until the automation really is on again', async () => {
    await startAt('2027-01-06 21:59');
    failure = new PlatformError('timeout');
    await expect(startAt('2027-01-06 22:01')).rejects.toMatchObject({ reason: 'timeout' });
    failure = null;
    await startAt('2027-01-06 22:02');
    expect(automation.enabled).toBe(true);
  });

  it('leaves off an automation that the user had turned off', async () => {
    automation = { ...automation, enabled: false };
    await startAt('2027-01-06 21:59');
    await startAt('2027-01-06 22:01');
    expect(automation.enabled).toBe(false);
  });

  it('is marked as missed if the app slept through the run', async () => {
    await startAt('2027-01-07 08:00');
    expect(getSkips()).toMatchObject([{ phase: 'missed' }]);
  });

  it('can be taken back in mid-pause', async () => {
    await startAt('2027-01-06 21:59');
    await keeper.takeBack(getSkips()[0]!);
    expect([automation.enabled, getSkips()]).toEqual([true, []]);
  });
});

describe('a skip that the hub is asked to hold', () => {
  it('falls to the app if the hub never will, and fails if the hub is only out of reach', async () => {
    platform.holdSkip.mockRejectedValueOnce(new PlatformError('unreachable'));
    await expect(keeper.skip(TONIGHT, 'platform')).rejects.toMatchObject({ reason: 'unreachable' });
    platform.holdSkip.mockRejectedValueOnce(new PlatformError('blockedOrigin'));
    await keeper.skip(TONIGHT, 'platform');
    expect(getSkips()).toMatchObject([{ holder: 'app' }]);
  });

  it('moves with its run when the automation is edited', async () => {
    await keeper.skip(TONIGHT, 'platform');
    automation = makeAutomation({ triggers: [daily(23)] });
    await keeper.settle();
    expect(held).toMatchObject([{ occurrence: inRome('2027-01-06 23:00') }]);
  });

  it('offers to switch on an automation that the hub left off, and tidies up later', async () => {
    await keeper.skip(TONIGHT, 'platform');
    automation = { ...automation, enabled: false };
    await startAt('2027-01-07 08:00');
    expect(automation.enabled).toBe(false);
    usePromptStore.getState().questions[0]?.answer({});
    await startAt('2027-01-10 08:00');
    expect([automation.enabled, held, getSkips()]).toEqual([true, [], []]);
  });
});
