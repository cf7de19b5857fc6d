import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { DAY } from '@/domain/time';
import { useRestStore } from '@/store/restStore';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.7),
  setBrightnessAsync: jest.fn(async () => undefined),
  restoreSystemBrightnessAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => undefined,
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.setTimeout(120_000);

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

function expectGivenBack(times: number) {
  const restores =
    Platform.OS === 'android'
      ? jest.mocked(restoreSystemBrightnessAsync).mock.calls
      : jest.mocked(setBrightnessAsync).mock.calls.filter(([level]) => level === 0.7);
  expect(restores).toHaveLength(times);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(times);
}

test('dims and stays awake at night, and gives both back on leaving the app and on waking', async () => {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  async function turn(state: AppStateStatus) {
    AppState.currentState = state;
    act(() => listeners.forEach((listener) => listener(state)));
    await settle();
  }

  const app = renderRouter(path.join(__dirname, '../../../../../app'), { initialUrl: '/rest' });
  fireEvent.press(await screen.findByTestId('start-demo'));
  await act(() => useRestStore.save({ nightStart: 0, nightEnd: DAY - 1 }));
  await settle();
  expect(getBrightnessAsync).toHaveBeenCalled();
  expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  await turn('background');
  expectGivenBack(1);
  await turn('active');
  expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.1);

  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));
  await settle();
  await settle();
  expect(app.getPathname()).toBe('/');
  expectGivenBack(2);
});
