import { test as base } from '../support';
import { getHub, type Hub } from './harness';

export const test = base.extend<{ hub: Hub }>({
  /** The one origin that the hub's CORS setting allows. `siteUrl` is one that it does not. */
  baseURL: async ({}, use) => use(process.env.TEST_SITE),

  hub: async ({}, use) => {
    const hub = getHub();
    await hub.resetDriven();
    await use(hub);
  },
});
