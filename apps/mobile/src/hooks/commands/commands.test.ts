import { makeAccessory } from '@/domain/accessory/accessory.fixture';
import type { Accessory, AccessoryState, StateChange } from '@/domain/accessory/accessory.typings';
import type { HomePlatform } from '@/domain/platform/platform.typings';
import { PlatformError } from '@/domain/platform/platformError';
import type { Scene } from '@/domain/routines/scene.typings';
import { logCommands } from '@/store/commandLogStore';
import { useMapFocusStore } from '@/store/mapStore';
import { clearPrompts, usePromptStore } from '@/store/promptStore';

import { LiveAccessories } from '../live/liveAccessories';
import { CommandTracker } from './commandTracker';
import { createCommands } from './createCommands';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@/store/commandLogStore', () => ({ logCommands: jest.fn(), logFailures: jest.fn() }));
jest.mock('../newId', () => ({ newId: () => 'id' }));

const lit = { on: true, brightness: 40, color: { hue: 200, saturation: 50 } };
const bulk = { describe: (count: number) => `${count} told` };
const prompts = () => usePromptStore.getState();
const toastTexts = () => prompts().toasts.map(({ text }) => text);
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

function openHome(...accessories: Accessory[]) {
  const setState = jest.fn<Promise<void>, [string, StateChange, string?]>(async () => undefined);
  const runScene = jest.fn(async () => undefined);
  const platform = { setState, runScene, getLink: () => 'live' } as unknown as HomePlatform;
  const live = new LiveAccessories();
  const tracker = new CommandTracker(platform, live);
  live.setLinked(true);
  live.replaceAll(accessories);
  async function report(id: string, state: AccessoryState) {
    await pass(0);
    live.receive({ ...live.getReported(id)!, state });
    tracker.check(id);
    await pass(300);
  }
  return { live, setState, platform, report, ...createCommands(platform, live, tracker) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  clearPrompts();
  useMapFocusStore.setState({ preview: null });
});

test('a tap shows at once as pending, until the state confirms it', async () => {
  const home = openHome(makeAccessory('lamp', 'light', { on: false }));
  home.tap('lamp');
  expect(home.live.get('lamp')).toMatchObject({ state: { on: true }, pending: { on: true } });
  await home.report('lamp', lit);
  expect(home.live.get('lamp')).toEqual(makeAccessory('lamp', 'light', lit));
  await pass(20_000);
  expect(logCommands).toHaveBeenCalledTimes(1);
});

test("a dimmer does not jump back for an earlier command's echo, nor fail for rounding", async () => {
  const home = openHome(makeAccessory('lamp', 'light', lit));
  void home.send('lamp', { brightness: 10 });
  const second = home.send('lamp', { brightness: 90 });
  await home.report('lamp', { ...lit, brightness: 10 });
  expect(home.live.get('lamp')?.state.brightness).toBe(90);
  await home.report('lamp', { ...lit, brightness: 83 });
  await pass(10_000);
  expect(await second).toBe(true);
  expect(home.live.get('lamp')?.state.brightness).toBe(83);
});

test('a slow blind keeps its target while it travels, and one stopped short is no failure', async () => {
  const home = openHome(makeAccessory('blind', 'blind', { open: false, position: 0 }));
  const sent = home.send('blind', { position: 80 });
  await home.report('blind', { open: true, position: 10, moving: 'opening' });
  await pass(30_000);
  expect(home.live.get('blind')?.state.position).toBe(80);
  await home.report('blind', { open: true, position: 50 });
  expect(home.live.get('blind')?.state.position).toBe(50);
  expect(await sent).toBe(true);
});

test('a lock never shows the result first, and a jam is reported', async () => {
  const home = openHome(makeAccessory('Door', 'lock', { locked: false }));
  void home.send('Door', { locked: true });
  expect(home.live.get('Door')?.state.locked).toBe(false);
  await home.report('Door', { lockPhase: 'jammed' });
  expect(toastTexts()).toEqual(['Door: The lock is jammed']);
});

test('a code goes to the platform and not to the log', async () => {
  const traits = { code: { format: 'number', toSecure: false } } as const;
  const home = openHome(makeAccessory('alarm', 'alarm', { alarm: 'away' }, { traits }));
  void home.send('alarm', { alarm: 'disarmed' });
  expect(home.setState).not.toHaveBeenCalled();
  prompts().questions[0]?.answer({ code: '4711' });
  await pass(100);
  expect(home.setState).toHaveBeenCalledWith('alarm', { alarm: 'disarmed' }, '4711');
  const [[entry] = []] = jest.mocked(logCommands).mock.calls[0] ?? [];
  expect(JSON.stringify({ ...entry, at: 0 })).not.toContain('4711');
});

test('undo restores brightness and colour, and leaves alone what has changed since', async () => {
  const home = openHome(makeAccessory('a', 'light', lit), makeAccessory('b', 'light', lit));
  void home.sendAll(
    ['a', 'b'].map((accessoryId) => ({ accessoryId, state: { on: false } })),
    bulk,
  );
  await home.report('a', { on: false });
  await home.report('b', { on: false });
  await home.report('b', { on: true, brightness: 100 });
  home.setState.mockClear();
  prompts().toasts[0]?.onUndo?.();
  expect(home.setState.mock.calls).toEqual([['a', lit, undefined]]);
});

test('a bulk action names what failed, and keeps its undo', async () => {
  const home = openHome(makeAccessory('a', 'light', lit), makeAccessory('Porch', 'light', lit));
  home.setState.mockImplementation(async (id) => {
    if (id === 'Porch') throw new PlatformError('noResponse');
  });
  void home.sendAll(
    ['a', 'Porch'].map((accessoryId) => ({ accessoryId, state: { on: false } })),
    bulk,
  );
  await home.report('a', { on: false });
  expect(toastTexts()).toEqual(['2 told', 'Porch: No response']);
});

test('no bulk action or undo lets people in', async () => {
  const home = openHome(
    makeAccessory('shut', 'lock', { locked: true }),
    makeAccessory('garage', 'garage', { open: false, position: 0 }),
    makeAccessory('ajar', 'lock', { locked: false }),
  );
  void home.sendAll(
    [
      { accessoryId: 'shut', state: { locked: false } },
      { accessoryId: 'garage', state: { position: 30 } },
      { accessoryId: 'ajar', state: { locked: true } },
    ],
    bulk,
  );
  expect(home.setState.mock.calls).toEqual([['ajar', { locked: true }, undefined]]);
  expect(prompts().toasts.filter(({ onUndo }) => onUndo)).toEqual([]);
});

test.each<[string, Partial<Scene>, boolean]>([
  ['locks', { actions: [{ accessoryId: 'lock', state: { locked: true } }] }, false],
  ['unlocks', { actions: [{ accessoryId: 'lock', state: { locked: false } }] }, true],
  ['has a lock but hides its targets', {}, true],
  ['hides its members', { memberIds: null }, true],
])('whether a scene that %s asks first', async (_, own, asks) => {
  const home = openHome(makeAccessory('lock', 'lock', { locked: true }));
  const scene = {
    id: 's',
    name: 'S',
    memberIds: ['lock'],
    actions: null,
    editable: false,
    lastRunAt: null,
  };
  void home.runScene({ ...scene, ...own });
  await pass(0);
  expect(prompts().questions).toHaveLength(Number(asks));
  expect(home.platform.runScene).toHaveBeenCalledTimes(Number(!asks));
});

test('nothing is sent during a preview', async () => {
  const home = openHome(makeAccessory('lamp', 'light', lit));
  useMapFocusStore.setState({ preview: { at: 0, states: {} } });
  home.tap('lamp');
  await home.sendAll([{ accessoryId: 'lamp', state: { on: false } }], bulk);
  expect(home.setState).not.toHaveBeenCalled();
});
