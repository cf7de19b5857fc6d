import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { getCentre, type Target } from './gestures';

/** Each from 0 to 255. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

function decode(png: Buffer): Rgb[] {
  const { data } = PNG.sync.read(png);
  return Array.from({ length: data.length / 4 }, (_, pixel) => ({
    r: data.readUInt8(pixel * 4),
    g: data.readUInt8(pixel * 4 + 1),
    b: data.readUInt8(pixel * 4 + 2),
  }));
}

function getMeanColour(pixels: Rgb[]): Rgb {
  const mean = (channel: keyof Rgb) =>
    pixels.reduce((sum, pixel) => sum + pixel[channel], 0) / pixels.length;
  return { r: mean('r'), g: mean('g'), b: mean('b') };
}

/** The mean colour on screen of a small square around a point. */
export async function readColour(page: Page, target: Target, size = 3): Promise<Rgb> {
  const { x, y } = await getCentre(target);
  const clip = { x: x - size / 2, y: y - size / 2, width: size, height: size };
  return getMeanColour(decode(await page.screenshot({ clip, scale: 'css' })));
}

/** From 0 (black) to 1 (white). */
export function getLightness({ r, g, b }: Rgb): number {
  return (0.2126 * r + 0.7152 * g + 0.0722 * b) / 255;
}
