import { describePlatformContract } from './contract.fixture';
import { openDemo } from './demo/demo.fixture';

const STEP_MS = 250;
const MOST_STEPS = 40;

async function eventually(check: () => unknown): Promise<unknown> {
  for (let step = 0; step < MOST_STEPS; step++) {
    try {
      return await check();
    } catch {
      await jest.advanceTimersByTimeAsync(STEP_MS);
    }
  }
  return check();
}

describe('the demo home', () => {
  // At an hour when none of its automations is due.
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 12, 10, 15), advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  describePlatformContract(async () => ({
    platform: await openDemo(),
    eventually,
    cast: {
      lamp: 'living-floor-lamp',
      outlet: 'dishwasher-outlet',
      fan: 'bathroom-fan',
      thermostat: 'living-thermostat',
      cover: 'living-blinds',
      lock: 'front-door-lock',
      alarm: 'alarm',
      thermometer: 'living-temperature',
      silent: 'study-lamp',
    },
  }));
});
