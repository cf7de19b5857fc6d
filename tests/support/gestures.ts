import type { Locator, Page } from '@playwright/test';

/** In the viewport's CSS pixels. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** A locator stands for its centre. */
export type Target = Locator | ScreenPoint;

/** A finger or the mouse button, while it is down. */
export interface Hold {
  /** Slides by an offset from where it now is. */
  moveBy(offset: ScreenPoint, steps?: number): Promise<void>;
  release(): Promise<void>;
}

const STEPS = 12;
const LONG_PRESS_MS = 900;
const PINCH_START_RADIUS = 40;

export async function getCentre(target: Target): Promise<ScreenPoint> {
  if ('x' in target) return target;
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function startTouch(page: Page, points: ScreenPoint[]) {
  const session = await page.context().newCDPSession(page);
  const send = async (type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: ScreenPoint[]) => {
    const touchPoints = fingers.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
  await send('touchStart', points);
  return {
    move: (fingers: ScreenPoint[]) => send('touchMove', fingers),
    async end() {
      await send('touchEnd', []);
      await session.detach();
    },
  };
}

async function startMouse(page: Page, start: ScreenPoint) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  return {
    move: ([point = start]: ScreenPoint[]) => page.mouse.move(point.x, point.y),
    end: () => page.mouse.up(),
  };
}

/** Presses with a finger on the phone and with the mouse on the tablet, and keeps it down. */
export async function hold(page: Page, target: Target, forMs = 0): Promise<Hold> {
  let at = await getCentre(target);
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const pointer = hasTouch ? await startTouch(page, [at]) : await startMouse(page, at);
  if (forMs > 0) await page.waitForTimeout(forMs);
  return {
    async moveBy(offset, steps = STEPS) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        at = { x: from.x + (offset.x * step) / steps, y: from.y + (offset.y * step) / steps };
        await pointer.move([at]);
      }
    },
    release: pointer.end,
  };
}

/** A tap or a click, on whatever lies there. */
export async function tap(page: Page, target: Target): Promise<void> {
  const { x, y } = await getCentre(target);
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  await (hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

export async function longPress(page: Page, target: Target): Promise<void> {
  await (await hold(page, target, LONG_PRESS_MS)).release();
}

export async function pan(page: Page, from: Target, by: ScreenPoint, steps = STEPS): Promise<void> {
  const pointer = await hold(page, from);
  await pointer.moveBy(by, steps);
  await pointer.release();
}

/** Two fingers, on either device. The first lands on the target, and a scale above 1 spreads them. */
export async function pinch(
  page: Page,
  target: Target,
  scale: number,
  steps = STEPS,
): Promise<void> {
  const first = await getCentre(target);
  const towardsMiddle = first.x < (page.viewportSize()?.width ?? 0) / 2 ? 1 : -1;
  const radius = (towardsMiddle * PINCH_START_RADIUS) / Math.min(scale, 1);
  const fingersAt = (factor: number) =>
    [-1, 1].map((side) => ({ x: first.x + radius + side * radius * factor, y: first.y }));

  const touch = await startTouch(page, fingersAt(1));
  for (let step = 1; step <= steps; step++) {
    await touch.move(fingersAt(1 + ((scale - 1) * step) / steps));
  }
  await touch.end();
}

/** Two fingers side by side that slide together. */
export async function panWithTwo(
  page: Page,
  from: Target,
  by: ScreenPoint,
  steps = STEPS,
): Promise<void> {
  const { x, y } = await getCentre(from);
  const fingersAt = (share: number) =>
    [-30, 30].map((side) => ({ x: x + side + by.x * share, y: y + by.y * share }));
  const touch = await startTouch(page, fingersAt(0));
  for (let step = 1; step <= steps; step++) await touch.move(fingersAt(step / steps));
  await touch.end();
}
