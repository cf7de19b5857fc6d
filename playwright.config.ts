import { defineConfig } from '@playwright/test';
import { CONTEXT_DEFAULTS, DEVICES, getLaunchOptions } from './tests/support/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./tests/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Room for two slow cores that draw without a GPU.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...CONTEXT_DEFAULTS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: DEVICES.phone, grepInvert: /@tablet/ },
    { name: 'tablet', use: DEVICES.tablet, grepInvert: /@phone/ },
  ],
});
