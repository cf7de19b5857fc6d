import { expect, type Locator, type Page } from '@playwright/test';
import { colord } from 'colord';
import { PNG } from 'pngjs';

import { COMFORT_COLORS, PLAN_COLORS } from '@/theme/planColors';

import { getCentre } from './gestures';
import type { Rgb } from './pixels';

type Match = (pixel: Rgb, wanted: Rgb) => boolean;

const CHANNELS = ['r', 'g', 'b'] as const;
const LEAST_PIXELS = 60;
/** Wider than a table, which may stand just under a room's label. */
const FLOOR_PATCH = { drop: 15, aspect: 2 };
const OPENING_PATCH = { drop: 20, aspect: 1 };

const total = ({ r, g, b }: Rgb) => r + g + b;

/** Sun and shade change how light a floor is, and hardly its hue. */
const hasHue: Match = (pixel, wanted) =>
  CHANNELS.every(
    (key) => Math.abs(pixel[key] / total(pixel) - wanted[key] / total(wanted)) < 0.014,
  );

/** A door's status shines by itself, whatever the light. */
const hasColour: Match = (pixel, wanted) =>
  CHANNELS.every((key) => Math.abs(pixel[key] - wanted[key]) < 22);

/** The name of the colour that covers most of a patch under a label, if any covers enough. */
async function findColour(
  label: Locator,
  { drop, aspect }: { drop: number; aspect: number },
  colours: Record<string, string>,
  matches: Match,
) {
  const page = label.page();
  const { x, y } = await getCentre(label);
  const height = page.viewportSize()!.width / 18;
  const width = aspect * height;
  const clip = { x: x - width / 2, y: y + drop, width, height };
  const { data } = PNG.sync.read(await page.screenshot({ clip, scale: 'css' }));
  const tallies = Object.entries(colours).map(([name, hex]) => {
    const wanted = colord(hex).toRgb();
    let count = 0;
    for (let at = 0; at < data.length; at += 4) {
      count += Number(matches({ r: data[at]!, g: data[at + 1]!, b: data[at + 2]! }, wanted));
    }
    return { name, count };
  });
  const [best] = tallies.sort((p, q) => q.count - p.count);
  return best && best.count >= LEAST_PIXELS ? best.name : null;
}

export const getLabel = (page: Page, name: RegExp) =>
  page.getByRole('group', { name: 'Your home in 3D' }).getByLabel(name);

/** By day, from above: the floor just under a room's label. */
export async function expectTint(label: Locator, tint: 'cold' | 'comfortable' | 'warm' | 'noData') {
  const { cold, comfortable, warm, noData } = COMFORT_COLORS.light;
  const find = () => findColour(label, FLOOR_PATCH, { cold, comfortable, warm, noData }, hasHue);
  await expect.poll(find, { timeout: 20_000 }).toBe(tint);
}

/** By day: the door or window that hangs under a label. */
export async function expectOpening(label: Locator, status: 'open' | 'secure' | 'silent') {
  const { open, secure, silent } = PLAN_COLORS.light;
  const find = () => findColour(label, OPENING_PATCH, { open, secure, silent }, hasColour);
  await expect.poll(find, { timeout: 20_000 }).toBe(status);
}
