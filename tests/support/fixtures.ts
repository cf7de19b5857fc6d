import { test as base, expect } from '@playwright/test';
import { serveSite } from '../../bin/serveSite';

interface TestFixtures {
  /** Lets console errors that match pass, for a test that causes them on purpose. */
  allowErrors: (...patterns: RegExp[]) => void;
}

interface WorkerFixtures {
  /** Where this worker serves the production build. */
  siteUrl: string;
}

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

  allowErrors: [
    async ({ context }, use) => {
      const allowed: RegExp[] = [];
      const errors: string[] = [];
      context.on('weberror', (error) => errors.push(error.error().stack ?? error.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });

      await use((...patterns) => allowed.push(...patterns));

      const unexpected = errors.filter((text) => !allowed.some((pattern) => pattern.test(text)));
      expect(unexpected, 'errors in the page or its console').toEqual([]);
    },
    { auto: true },
  ],
});
