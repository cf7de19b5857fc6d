import { test as base, expect } from '@playwright/test';
import { serveSite } from '../../bin/serveSite';
import { watchOrigins } from './network';
import { startSeededHub, type SeededHub, type SeededHubOptions } from './seededHub';

interface TestFixtures {
  /** Lets console errors and warnings that match pass, for a test that causes them on purpose. */
  allowErrors: (...patterns: RegExp[]) => void;
  /** Lets the page call hosts that the test has given it by name. */
  allowHosts: (...hostnames: string[]) => void;
  /** Starts a seeded hub that ends with the test. */
  seededHub: (options?: SeededHubOptions) => Promise<SeededHub>;
}

interface WorkerFixtures {
  /** Where this worker serves the production build. */
  siteUrl: string;
}

/** @react-three/fiber makes such a clock for every canvas. */
const LIBRARY_WARNING = /^THREE\.Clock: This module has been deprecated/;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  siteUrl: [
    async ({}, use) => {
      const site = await serveSite();
      await use(site.url);
      await site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ siteUrl }, use) => use(siteUrl),

  seededHub: async ({ context, allowErrors }, use) => {
    const hubs: SeededHub[] = [];
    await use(async (options) => {
      const hub = await startSeededHub(options);
      hubs.push(hub);
      // The browser itself logs each link that fails, and these hubs fail on purpose.
      allowErrors(new RegExp(`^WebSocket connection to '${hub.url.replace('http', 'ws')}/`));
      allowErrors(new RegExp(`^Failed to load resource.* ${hub.url}/$`));
      return hub;
    });
    await Promise.all(context.pages().map((page) => page.close()));
    await Promise.all(hubs.map((hub) => hub.close()));
  },

  allowErrors: [
    async ({ context }, use) => {
      const allowed = [LIBRARY_WARNING];
      const errors: string[] = [];
      context.on('weberror', (error) => errors.push(error.error().stack ?? error.error().message));
      context.on('console', (message) => {
        // The browser's own warnings, such as of drawing without a GPU, have no arguments.
        const isOurWarning = message.type() === 'warning' && message.args().length > 0;
        if (message.type() !== 'error' && !isOurWarning) return;
        errors.push(`${message.text()} ${message.location().url}`);
      });

      await use((...patterns) => allowed.push(...patterns));

      const unexpected = errors.filter((text) => !allowed.some((pattern) => pattern.test(text)));
      expect(unexpected, 'errors in the page, or warnings in its console').toEqual([]);
    },
    { auto: true },
  ],

  allowHosts: [
    async ({ context }, use) => {
      // Every server that a test starts is on the loopback.
      const allowed = ['127.0.0.1'];
      const origins = watchOrigins(context);

      await use((...hostnames) => allowed.push(...hostnames));

      const strangers = [...origins].filter((url) => !allowed.includes(new URL(url).hostname));
      expect(strangers, 'hosts that the user never gave').toEqual([]);
    },
    { auto: true },
  ],
});
