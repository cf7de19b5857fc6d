import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { StyleSheet } from 'react-native';

const APP = path.join(__dirname, '../../app');
const ROUTES = readdirSync(APP, { recursive: true, encoding: 'utf8' })
  .filter((file) => /^[^+]*\.tsx$/.test(file) && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/^\(tabs\)\/|(index)?\.tsx$/g, '')}`);

// three does not load under Jest. The 3D screen has a test of its own, around a stand-in canvas.
const RENDERED = ROUTES.filter((route) => route !== '/3d');

jest.setTimeout(120_000);

/** Nothing is laid out in a test, and the map draws only once it has been measured. */
async function layOut() {
  for (let depth = 0; depth < 3; depth++) {
    await act(() => jest.advanceTimersByTimeAsync(300));
    const measured = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === 'string' && !/Text/.test(type) && props.onLayout,
    );
    for (const view of measured) {
      const height = StyleSheet.flatten(view.props.style)?.flex ? 780 : 100;
      const layout = { x: 0, y: 0, width: 390, height };
      act(() => view.props.onLayout({ nativeEvent: { layout }, persist: () => undefined }));
    }
  }
}

async function openDemo(initialUrl: string) {
  await AsyncStorage.clear();
  const app = renderRouter(APP, { initialUrl });
  fireEvent.press(await screen.findByTestId('start-demo'));
  await layOut();
  return app;
}

test('a tap on the map switches a lamp', async () => {
  await openDemo('/');
  const marker = await screen.findByTestId('marker-hall-light');
  expect(marker).toBeChecked();
  fireEvent.press(marker);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByTestId('marker-hall-light')).not.toBeChecked();
});

test.each(RENDERED)('%s renders', async (route) => {
  const app = await openDemo(route);
  expect(app.getPathname()).toBe(route);
  expect(screen.queryByTestId('crash')).toBeNull();
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
});
