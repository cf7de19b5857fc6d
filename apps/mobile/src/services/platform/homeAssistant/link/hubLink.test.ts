import { createFakeHub, LOCAL_URL, REMOTE_URL, ROUND_TRIP_MS } from '../fakeHub.fixture';
import { findHub } from './findHub';

const LOCK = 'entity:lock.door';
const LAMP = 'entity:light.lamp';

const createHub = () =>
  createFakeHub([
    { entity_id: 'lock.door', state: 'locked' },
    { entity_id: 'light.lamp', state: 'off' },
  ]);

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getOutcome = (call: Promise<unknown>) => call.catch(({ reason }) => reason);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('goes live in three round trips: greeting, token, and everything else', async () => {
  const { platform } = createHub().attach();
  void platform.requestPermission();
  await jest.advanceTimersByTimeAsync(3 * ROUND_TRIP_MS);
  expect(platform.getLink()).toBe('live');
});

it('calls a silent link lost within 20 s, and catches up before it is live again', async () => {
  const hub = createHub();
  const { platform, changes } = await hub.connect();
  await pass(60);
  expect(hub.sockets).toHaveLength(1);

  hub.behaviour[LOCAL_URL] = 'silent';
  hub.setState('lock.door', 'unlocked');
  await pass(20);
  expect(platform.getLink()).toBe('lost');
  expect(await platform.takeCensus('home')).toBeNull();
  expect(await getOutcome(platform.setState(LAMP, { on: true }))).toBe('unreachable');

  let knownWhenLive: unknown;
  platform.watch((event) => 'link' in event && (knownWhenLive = [...changes]));
  hub.behaviour[LOCAL_URL] = 'up';
  await pass(20);
  expect(platform.getLink()).toBe('live');
  expect(knownWhenLive).toMatchObject([{ id: LOCK, state: { locked: false } }]);
});

it('finds a dead link within seconds of a return to the foreground', async () => {
  const hub = createHub();
  const { platform } = await hub.connect();
  hub.behaviour[LOCAL_URL] = 'silent';
  platform.checkLink();
  await pass(3);
  expect(platform.getLink()).toBe('lost');
});

it('reports a change once after 20 reconnects, with nothing piled up', async () => {
  const hub = createHub();
  const { changes } = await hub.connect();
  const countSubscriptions = () =>
    hub.listOpen().flatMap(({ received }) => received.filter(({ type }) => /^subscribe/.test(type)))
      .length;
  const before = [countSubscriptions(), jest.getTimerCount()];

  for (let drop = 0; drop < 20; drop++) {
    hub.dropLinks();
    await pass(1);
  }
  hub.setState('light.lamp', 'on');
  await pass(1);

  expect(hub.sockets).toHaveLength(21);
  expect([countSubscriptions(), jest.getTimerCount()]).toEqual(before);
  expect(changes).toMatchObject([{ id: LAMP, state: { on: true } }]);
});

it('still retries when the socket closes right behind a pong', async () => {
  const hub = createHub();
  const { platform } = await hub.connect();
  platform.checkLink();
  jest.advanceTimersByTime(ROUND_TRIP_MS);
  hub.dropLinks();
  await pass(1);
  expect([platform.getLink(), hub.sockets.length]).toEqual(['live', 2]);
});

it('times a command out, and fails one that the link drops under', async () => {
  const hub = createHub();
  const { platform } = await hub.connect();
  hub.ignored.push('call_service');
  const ignored = getOutcome(platform.setState(LAMP, { on: true }));
  await pass(11);
  expect([await ignored, platform.getLink()]).toEqual(['timeout', 'live']);

  const dropped = getOutcome(platform.setState(LAMP, { on: true }));
  await pass(1);
  hub.dropLinks();
  expect(await dropped).toBe('unreachable');
});

it('starts over when a hub signs in and then never sends its states', async () => {
  const hub = createHub();
  hub.ignored.push('subscribe_entities');
  const { platform } = hub.attach();
  const permission = getOutcome(platform.requestPermission());
  await pass(29);
  hub.ignored.length = 0;
  await pass(3);
  expect([await permission, platform.getLink()]).toEqual(['timeout', 'live']);
});

describe('with two addresses', () => {
  const access = { remoteUrl: REMOTE_URL };
  const listHosts = (hub: ReturnType<typeof createHub>) =>
    hub.sockets.map(({ url }) => url.split('/')[2]);

  it('gives the local one 10 s, and probes it again after a loss', async () => {
    const hub = createHub();
    hub.behaviour[LOCAL_URL] = 'silent';
    const { platform } = hub.attach(access);
    void platform.requestPermission();
    await pass(11);
    expect(platform.getLink()).toBe('live');

    hub.behaviour[LOCAL_URL] = 'up';
    hub.dropLinks();
    await pass(1);
    expect(listHosts(hub)).toEqual(['hub.test:8123', 'away.test', 'hub.test:8123']);
    expect(hub.listOpen()).toHaveLength(1);
  });

  it('tries an https one first', async () => {
    const hub = createHub();
    await hub.connect({ remoteUrl: 'https://away.test' });
    expect(hub.sockets.map(({ url }) => url)).toEqual(['wss://away.test/api/websocket']);
  });

  it('ranks a rejected token above a timeout, and never tries it again by itself', async () => {
    const hub = createHub();
    hub.behaviour = { [LOCAL_URL]: 'rejectsToken', [REMOTE_URL]: 'silent' };
    const { platform } = hub.attach(access);
    const permission = platform.requestPermission();
    await pass(600);
    platform.checkLink();
    expect([await permission, platform.getLink()]).toEqual(['denied', 'denied']);
    expect(hub.sockets).toHaveLength(2);
  });

  it("leaves another home's hub at the local address alone after one rejection", async () => {
    const hub = createHub();
    hub.behaviour[LOCAL_URL] = 'rejectsToken';
    const { platform } = await hub.connect(access);
    hub.dropLinks();
    await pass(1);
    expect(platform.getLink()).toBe('live');
    expect(listHosts(hub)).toEqual(['hub.test:8123', 'away.test', 'away.test']);
  });
});

it('stops at a token that was revoked while the link was up', async () => {
  const hub = createHub();
  const { events } = await hub.connect();
  hub.behaviour[LOCAL_URL] = 'rejectsToken';
  hub.dropLinks();
  await pass(600);
  expect(events).toEqual([{ link: 'lost' }, { link: 'denied' }]);
  expect(hub.sockets).toHaveLength(2);
});

it.each([0, 15, 25, 1000])(
  'leaves no socket, timer or report when closed after %d ms',
  async (ms) => {
    const hub = createHub();
    const { platform, events } = hub.attach();
    void getOutcome(platform.requestPermission());
    await jest.advanceTimersByTimeAsync(ms);
    events.length = 0;
    platform.close();
    await pass(1);
    expect([hub.listOpen(), jest.getTimerCount(), events]).toEqual([[], 0, []]);
  },
);

it('finds a hub without a token, and waits only briefly for a better address', async () => {
  const hub = createHub();
  hub.behaviour['https://hub.test'] = 'silent';
  const found = findHub(['https://hub.test', LOCAL_URL, REMOTE_URL], hub.createSocket);
  await pass(3);
  expect(await found).toBe(LOCAL_URL);
  expect([hub.listOpen(), hub.sockets.flatMap(({ received }) => received)]).toEqual([[], []]);
});
