import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { addSamples } from '@/domain/history/samples';
import { DEMO_HOME_ID } from '@/domain/platform/demo.typings';
import * as names from '@/domain/rooms/shortName';
import { HOUR } from '@/domain/time';
import type { Session } from '@/hooks/session';
import { useSession } from '@/hooks/useSession';
import { DeviceProvider, HomeProvider } from '@/providers';
import { selectHome } from '@/store/connectionStore';
import { useSampleStore } from '@/store/sampleStore';

import * as sentences from '../../lib/describeRoom';
import { OverviewScreen } from './OverviewScreen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
  useFocusEffect: () => undefined,
}));
jest.setTimeout(60_000);

const NOW = Date.parse('2027-03-10T12:00:00Z');
const SLOW = { timeout: 10_000 };
const onSession = jest.fn<void, [Session]>();
const getPlatform = () => onSession.mock.lastCall![0].platform;

function Rooms() {
  onSession(useSession());
  return <OverviewScreen />;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  render(
    <DeviceProvider>
      <HomeProvider fallback={null}>
        <Rooms />
      </HomeProvider>
    </DeviceProvider>,
  );
  await act(() => selectHome(DEMO_HOME_ID));
  await screen.findByText('Comfortable, 2 lights on', {}, SLOW);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('renders one tile and one summary again when a lamp changes', async () => {
  // Every tile shortens its name as it renders, and every summary words its room.
  const tiles = jest.spyOn(names, 'shortenName');
  const summaries = jest.spyOn(sentences, 'describeRoom');
  await act(() => getPlatform().setState('living-floor-lamp', { on: false }));
  await screen.findByText('Comfortable, 1 light on', {}, SLOW);
  expect(tiles.mock.calls.map(([name]) => name)).toEqual(['Floor lamp']);
  expect(summaries.mock.calls.map(([room]) => room.key)).toEqual(['living']);
});

it('opens a room, acts on it, and charts our own samples where the platform has none', async () => {
  jest
    .spyOn(getPlatform(), 'readHistory')
    .mockImplementation(async (keys) => keys.map((key) => ({ ...key, points: [] })));
  const sample = { accessoryId: 'living-temperature', metric: 'temp', value: 14.2 } as const;
  const at = NOW - 20 * HOUR;
  await act(() => useSampleStore.save(at, (day = {}) => addSamples(day, [sample], at)));

  fireEvent.press(screen.getByTestId('room-open-living'));
  const details = within(await screen.findByTestId('room-details'));
  await details.findByTestId('room-activity', {}, SLOW);
  fireEvent.press(details.getByTestId('room-lightsOff'));
  await details.findByText('Comfortable, lights off', {}, SLOW);

  fireEvent.press(details.getByTestId('reading-temp'));
  const chart = await screen.findByLabelText(/^Temperature, 24 hours.*Low 14.2°/, {}, SLOW);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340, height: 200 } } });
  expect(screen.getByTestId('chart-line').props.d).toMatch(/^M[^M]+M[^M]+$/);
  expect(screen.getByText('From readings taken while this app was open.')).toBeTruthy();
});
