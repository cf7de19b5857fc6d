import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeHub } from '@/services/platform/homeAssistant/fakeHub.fixture';

import { isCounted } from '../accessory/accessoryRules';
import { gatherHomeRooms } from './homeRooms';
import { groupRoomless } from './roomOrder';
import { pickUseful } from './usefulness';

const FILE = path.join(process.env.CORPUS_DIR ?? '', 'ha-states', 'install-us-2026.json');

it('a large install with no rooms gives a few cards that lead with real devices', async () => {
  jest.useFakeTimers();
  const { platform, list } = await createFakeHub(JSON.parse(readFileSync(FILE, 'utf8'))).connect();
  const accessories = await list();
  platform.close();

  const { roomless } = gatherHomeRooms(null, { floors: [], rooms: [] }, accessories);
  const groups = groupRoomless(roomless, (type) => type);
  expect(groups.flatMap((group) => group.accessoryIds)).toHaveLength(accessories.length);
  expect(groups).toHaveLength(7);

  for (const type of ['light', 'outlet', 'sensor']) {
    const members = accessories.filter((each) => each.type === type);
    const first = pickUseful(members, 5).map((id) => members.find((each) => each.id === id)!);
    expect(first.filter((each) => each.reachable && isCounted(each))).toHaveLength(5);
  }
});
