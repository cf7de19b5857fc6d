// Remakes the pictures in docs/images from the demo home.
import path from 'node:path';
import { openDemo } from '../tests/support/flows';
import { SETTLE_MS, takeShots, type Shot } from './lib/camera';
import { ROOT_DIR } from './lib/paths';
import { runMain } from './lib/runMain';

/** A fixed day, so that a picture changes only when the app does. */
const EVENING = '2027-01-14 19:40';
const NOON = '2027-01-14 12:20';

interface Picture extends Pick<Shot, 'device' | 'theme'> {
  name: string;
  route: string;
  at: string;
  /** The test id of what to tap first. */
  tap?: string;
}

const PICTURES: Picture[] = [
  { name: 'map-tablet', device: 'tablet', theme: 'dark', route: '/', at: EVENING },
  { name: 'map-phone', device: 'phone', theme: 'dark', route: '/', at: EVENING },
  {
    name: 'rooms-tablet',
    device: 'tablet',
    theme: 'light',
    route: '/rooms',
    at: NOON,
    tap: 'room-open-living',
  },
  { name: 'rooms-phone', device: 'phone', theme: 'light', route: '/rooms', at: NOON },
  {
    name: 'room-phone',
    device: 'phone',
    theme: 'light',
    route: '/rooms',
    at: NOON,
    tap: 'room-open-living',
  },
  { name: '3d-tablet', device: 'tablet', theme: 'light', route: '/3d', at: NOON },
  { name: '3d-phone', device: 'phone', theme: 'dark', route: '/3d?layer=security', at: EVENING },
  { name: 'editor-tablet', device: 'tablet', theme: 'light', route: '/editor', at: NOON },
];

runMain(() =>
  takeShots(
    PICTURES.map(({ name, route, at, tap, ...look }) => ({
      ...look,
      file: path.join(ROOT_DIR, 'docs/images', `${name}.png`),
      language: 'en',
      scale: look.device === 'phone' ? 2 : 1.25,
      async stage(page) {
        await openDemo(page, { at, route });
        await page.waitForLoadState('networkidle');
        if (tap) await page.getByTestId(tap).click();
        if (route.startsWith('/3d'))
          await page
            .getByTestId(/^label-/)
            .first()
            .waitFor();
        await page.waitForTimeout(2 * SETTLE_MS);
      },
    })),
  ),
);
