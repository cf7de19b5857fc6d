import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { colord } from 'colord';

import { DEMO_HOME_ID } from '@/domain/platform/demo.typings';
import type { Session } from '@/hooks/session';
import { useSession } from '@/hooks/useSession';
import { DeviceProvider, HomeProvider } from '@/providers';
import { selectHome } from '@/store/connectionStore';
import { COMFORT_COLORS, PLAN_COLORS } from '@/theme';

import type { Stage } from '../../lib/stage/stage';
import { View3dScreen } from './View3dScreen';

const mockSeen = {} as { stage: Stage; session: Session };
const mockUseSession = useSession;

// Jest has no GL, so the canvas is the one part that stands in: it hands over its stage.
jest.mock('../HouseCanvas', () => ({
  HouseCanvas({ stage }: { stage: Stage }) {
    Object.assign(mockSeen, { stage, session: mockUseSession() });
    return null;
  },
}));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
  useFocusEffect: () => undefined,
  useLocalSearchParams: () => ({}),
}));

jest.setTimeout(90_000);
configure({ asyncUtilTimeout: 20_000 });

const layOut = (testID: string, width: number, height: number) =>
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: { width, height } } });

function readLook(slot: number | undefined) {
  mockSeen.stage.step(Infinity);
  const [r, g, b, , travel] = mockSeen.stage.looks.texels.slice(slot! * 8);
  return { color: colord({ r: r!, g: g!, b: b! }).toHex().toUpperCase(), travel: travel! / 255 };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00Z'), advanceTimers: true });
  render(
    <DeviceProvider>
      <HomeProvider fallback={null}>
        <View3dScreen />
      </HomeProvider>
    </DeviceProvider>,
  );
  await act(() => selectHome(DEMO_HOME_ID));
  await screen.findByTestId('view3d');
  layOut('view3d', 390, 844);
  layOut('view3d-header', 390, 60);
  await screen.findByLabelText(/^Study, 16.9 °C, Cold/);
});

afterEach(() => jest.useRealTimers());

it('tints and labels rooms, then shows doors, locks one, and flies to an alert', async () => {
  const { stage, session } = mockSeen;
  const { roomSlots, openingSlots, geometry } = stage.house.storeys[0]!;
  const scheme = stage.lighting!.lamplight === 1 ? 'dark' : 'light';
  const readOpening = (contactId: string | null) => {
    const found = geometry.openings.find(({ opening }) => opening.links?.contactId === contactId);
    return readLook(openingSlots.get(found!.opening.id)?.leaf);
  };
  const { open, secure } = PLAN_COLORS[scheme];
  expect(readLook(roomSlots.get('study')).color).toBe(COMFORT_COLORS[scheme].cold);
  expect(screen.getByLabelText('Garage, No data')).toBeTruthy();

  fireEvent.press(screen.getByTestId('layer-security'));
  expect(await screen.findByLabelText('Front door, Closed, Locked')).toBeTruthy();
  expect(readOpening('kitchen-window')).toEqual({ color: open, travel: 1 });
  expect(readOpening('front-door')).toEqual({ color: secure, travel: 0 });

  act(() => void session.platform.setState('front-door-lock', { locked: false }));
  fireEvent.press(await screen.findByTestId('lock'));
  await screen.findByLabelText('Front door, Closed, Locked');

  const { distance } = stage.rig.goal;
  act(() => session.demo?.startIncident('smoke'));
  fireEvent.press(await screen.findByTestId('view-sensors'));
  const readRedness = (roomId: string) => {
    const { r, g } = colord(readLook(roomSlots.get(roomId)).color).toRgb();
    return r - g;
  };
  await waitFor(() => expect(readRedness('kitchen')).toBeGreaterThan(readRedness('study') + 25));
  expect(stage.rig.goal.distance).toBeLessThan(distance);
  expect(mockSeen.stage).toBe(stage);
});
