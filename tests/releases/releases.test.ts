import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';
import { makeContext } from '@/domain/planFile/planFile.fixture';
import { readPlanFile } from '@/domain/planFile/readPlanFile';
import { readHubToken } from '@/hooks/hubToken';
import { secrets } from '@/services/device/secrets';
import { loadRoutines } from '@/services/platform/demo/savedRoutines';
import { useAiStore } from '@/store/aiStore';
import { useHubsStore } from '@/store/connectionStore';
import { createDayStore } from '@/store/createDayStore';
import { createStoredStore } from '@/store/createStoredStore';
import { useDemoStore } from '@/store/demoStore';
import { loadAppStores, loadHomeStores } from '@/store/loadStores';
import { usePromptStore } from '@/store/promptStore';
import { RELEASES } from './releases';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

// The real ones, watched, so that a new store is found without being listed here.
jest.mock('@/store/createStoredStore', () => ({
  createStoredStore: jest.fn(jest.requireActual('@/store/createStoredStore').createStoredStore),
}));
jest.mock('@/store/createDayStore', () => ({
  createDayStore: jest.fn(jest.requireActual('@/store/createDayStore').createDayStore),
}));

function listMade<Format, Store>(create: (format: Format) => Store) {
  const { calls, results } = jest.mocked(create).mock;
  return calls.map(([format], index) => ({ ...format, store: results[index]?.value as Store }));
}

const VALUE_STORES = listMade(createStoredStore<object>);
const DAY_STORES = listMade(createDayStore<unknown>);

const KEY = /^floorplan\/([^/]+)\/(?:days\/(\w+)\/(\d+)|(\w+))\/v(\d+)\/\d+$/;

function listEntries(storage: Record<string, string>) {
  return Object.entries(storage).map(([key, text]) => {
    const [, scope = '', dayName, day, name = dayName, version] = KEY.exec(key) ?? [];
    return { key, scope, name, day, version: Number(version), value: JSON.parse(text).value };
  });
}

async function readOpened({ scope, name, day }: ReturnType<typeof listEntries>[number]) {
  if (scope !== 'app') await loadHomeStores(scope);
  if (!day) return VALUE_STORES.find((made) => made.name === name)?.store.getState();
  const store = DAY_STORES.find((made) => made.name === name)?.store;
  await store?.whenLoaded();
  return store?.getState().days[Number(day)];
}

describe.each(RELEASES)('what $version left', ({ recordedAt, storage, keychain, backup }) => {
  beforeAll(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(recordedAt);
    jest.mocked(getItemAsync).mockImplementation(async (key) => keychain[key] ?? null);
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(storage));
    await Promise.all([loadAppStores(), loadHomeStores('none')]);
  });

  // A later release may add to a value, but may lose none of it.
  test.each(listEntries(storage))('$key opens whole', async (entry) => {
    expect(await readOpened(entry)).toMatchObject(entry.value);
    expect(usePromptStore.getState().storageProblems).toEqual([]);
  });

  test("the demo home's routines open whole", async () => {
    const { routines } = useDemoStore.getState();
    const opened = await loadRoutines({ read: async () => routines, write: () => {} });
    expect(opened).toMatchObject(routines as object);
    expect(opened.setAside).toBeUndefined();
  });

  test('every secret is found', async () => {
    const { keyRef, provider } = useAiStore.getState();
    const found = await Promise.all([
      secrets.read(keyRef ?? '', provider),
      ...useHubsStore.getState().hubs.map((hub) => readHubToken(secrets, hub)),
    ]);
    const kept = Object.values(keychain).map((text) => JSON.parse(text).secret);
    expect(found.sort()).toEqual(kept.sort());
  });

  test('the exported plan imports whole', () => {
    const { plan, settings } = JSON.parse(backup);
    const imported = readPlanFile(backup, { ...makeContext(), homeId: plan.homeId });
    expect(imported).toMatchObject({ plan, settings, notes: [] });
  });
});

test.each([...VALUE_STORES, ...DAY_STORES])(
  'a release has recorded version $version of the store "$name" in use',
  (made) => {
    const unused = JSON.stringify('defaults' in made ? made.defaults : []);
    const recorded = RELEASES.flatMap(({ storage }) => listEntries(storage))
      .filter(({ name, version }) => name === made.name && version === made.version)
      .filter(({ value }) => JSON.stringify(value) !== unused);
    expect(recorded).not.toEqual([]);
  },
);
