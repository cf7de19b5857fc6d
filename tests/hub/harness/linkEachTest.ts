import type { HomePlatform } from '@/domain/platform/platform.typings';

import type { Hub } from './hubControl';
import { HOME_ID, openPlatform } from './openPlatform';

/** Gives each test of a file its own link to the hub, and the driven entities at rest. */
export function linkEachTest(hub: Hub) {
  let platform: HomePlatform;

  beforeEach(async () => {
    await hub.resetDriven();
    platform = await openPlatform(hub);
  });
  afterEach(() => platform.close());

  const findById = async (id: string) =>
    (await platform.listAccessories(HOME_ID)).find((accessory) => accessory.id === id);

  return {
    getPlatform: () => platform,
    findById,
    find: async (entityId: string) => findById(await hub.getAccessoryId(entityId)),
  };
}
