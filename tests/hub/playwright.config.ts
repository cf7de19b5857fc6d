import { defineConfig } from '@playwright/test';

import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: __dirname,
  globalSetup: undefined,
  // Every test shares one hub, and some restart it.
  fullyParallel: false,
  workers: 1,
});
