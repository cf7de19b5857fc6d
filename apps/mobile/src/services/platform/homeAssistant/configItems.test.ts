import { PlatformError } from '@/domain/platform/platformError';

import type { HubClient } from './client.typings';
import { createConfigItems } from './configItems';
import { createEntityStates } from './mirror/entityStates';

/** A hub whose link drops during the first write, before or after it takes it. */
function openScenes(takesFirstWrite: boolean) {
  const states = createEntityStates();
  let writes = 0;
  async function rest(_method: string, path: string) {
    const id = path.split('/').at(-1);
    const isFirst = writes++ === 0;
    if (takesFirstWrite || !isFirst) {
      states.takeChanges({ a: { [`scene.${id}`]: { s: 'unknown', a: { id } } } });
    }
    if (isFirst) throw new PlatformError('unreachable');
  }
  const client = { entities: states.reader, rest, ready: async () => undefined };
  return { items: createConfigItems(client as unknown as HubClient, 'scene'), ...states.reader };
}

test.each([true, false])(
  'a retry after a lost link leaves one scene (the first write arrived: %s)',
  async (hasArrived) => {
    const { items, list } = openScenes(hasArrived);
    await expect(items.create({ name: 'Film' })).rejects.toThrow('unreachable');
    await items.create({ name: 'Film' });
    expect(list('scene')).toHaveLength(1);

    await items.create({ name: 'Film' });
    expect(list('scene')).toHaveLength(2);
  },
);
