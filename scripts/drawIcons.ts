// Draws the app's icons and splash: a floorplan with one lit lamp.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PALETTES } from '@/theme/palette';
import { getLaunchOptions } from '../tests/support/browser';
import { APP_DIR } from './lib/paths';
import { runMain } from './lib/runMain';

const { light, dark } = PALETTES;

// The plan spans -30 to 30 each way, in a picture that spans -50 to 50.
const WALLS = 'M-4 30H-30V-30H30V30H16 M-30 6H8V-30 M8 -6H30';
const DOOR = 'M14.5 30V13 A17 17 0 0 0 -2.5 30';
const LIT_ROOM = 'x="-30" y="-30" width="38" height="36"';
const LAMP = 'M-12 -23h2v5a9 9 0 0 1 8 9h-18a9 9 0 0 1 8 -9z M-14.2 -7.6h6.4a3.2 3.2 0 0 1 -6.4 0z';

const drawWalls = (colour: string) => `
  <g fill="none" stroke="${colour}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${WALLS}" stroke-width="5"/>
    <path d="${DOOR}" stroke-width="1.8"/>
  </g>`;

const PLAN = `
  <radialGradient id="glow" cy="0.62" r="0.6">
    <stop offset="0" stop-color="${light.lampTint}"/>
    <stop offset="1" stop-color="${light.lamp}"/>
  </radialGradient>
  <rect x="-30" y="-30" width="60" height="60" fill="${dark.surface}"/>
  <rect ${LIT_ROOM} fill="url(#glow)"/>
  <path d="${LAMP}" fill="${light.onLamp}"/>
  ${drawWalls(light.page)}`;

const SILHOUETTE = `<path d="${LAMP}" fill="white"/>${drawWalls('white')}`;

const drawGround = (radius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${light.button}"/>`;

const scale = (factor: number, drawing: string) => `<g transform="scale(${factor})">${drawing}</g>`;

const toSvg = (drawing: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${drawing}</svg>`;

const TILE = drawGround(22) + PLAN;

/** Android and the browser crop to a circle, so those drawings shrink to fit inside it. */
const PICTURES: [file: string, pixels: number, drawing: string][] = [
  ['assets/icon.png', 1024, drawGround(0) + PLAN],
  ['assets/adaptive-icon.png', 1024, scale(0.66, PLAN)],
  ['assets/monochrome-icon.png', 1024, scale(0.66, SILHOUETTE)],
  ['assets/splash.png', 512, TILE],
  ['public/apple-touch-icon.png', 180, drawGround(0) + PLAN],
  ['public/icon-192.png', 192, TILE],
  ['public/icon-512.png', 512, TILE],
  ['public/icon-maskable.png', 512, drawGround(0) + scale(0.85, PLAN)],
];

runMain(async () => {
  writeFileSync(path.join(APP_DIR, 'public/favicon.svg'), toSvg(drawGround(22) + scale(1.2, PLAN)));
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const [file, pixels, drawing] of PICTURES) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.goto(`data:image/svg+xml,${encodeURIComponent(toSvg(drawing))}`);
      await page.screenshot({ path: path.join(APP_DIR, file), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
