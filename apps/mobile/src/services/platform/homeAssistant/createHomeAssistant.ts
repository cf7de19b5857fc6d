import type { HubAccess } from '@/domain/platform/hub.typings';
import type { HomePlatform, Link, PlatformTopic } from '@/domain/platform/platform.typings';

import { createAutomations } from './automations';
import { createClient } from './client';
import { sendChange } from './commands';
import { listActivity } from './history/listActivity';
import { readHistory } from './history/readHistory';
import { openWebSocket } from './link/handshake';
import { createHubLink } from './link/hubLink';
import type { SocketFactory } from './link/link.typings';
import { createListeners } from './listeners';
import { readCensus, readHome, readRooms } from './mirror/homeLists';
import { createHubMirror } from './mirror/hubMirror';
import { createOutlook } from './outlook';
import { createPlatformEvents } from './platformEvents';
import { createScenes } from './scenes';

/** Events that were missed are not replayed, so a link that returns outdates every list. */
const TOPICS: PlatformTopic[] = ['directory', 'scenes', 'automations', 'runs', 'weather'];

export function createHomeAssistant(
  access: HubAccess,
  createSocket: SocketFactory = openWebSocket,
): HomePlatform {
  // A token has no spaces of its own, and picks them up when it is copied across lines.
  const token = access.token.replace(/\s/g, '');
  const events = createPlatformEvents();
  const liveListeners = createListeners<[]>();
  const mirror = createHubMirror({
    onAccessory: events.reportAccessory,
    onTopic: events.reportTopic,
  });

  function onChange(next: Link, previous: Link) {
    if (next === 'live') liveListeners.notify();
    if (next === 'live' && previous !== 'connecting') TOPICS.forEach(events.reportTopic);
    events.report({ link: next });
  }

  const link = createHubLink({
    access: { ...access, token },
    createSocket,
    sync: mirror.sync,
    onChange,
  });
  const client = createClient({
    link,
    mirror,
    token,
    emit: events.reportTopic,
    onLive: liveListeners.add,
  });

  async function getDirectory() {
    await client.ready();
    return mirror.getDirectory();
  }

  return {
    requestPermission: link.open,
    getLink: link.getLink,
    checkLink: link.check,
    watch: events.watch,
    close() {
      link.close();
      events.close();
    },

    listHomes: async () => [{ id: access.homeId, ...readHome(await getDirectory()) }],
    listRooms: async () => readRooms(await getDirectory()),
    listAccessories: async () => (await getDirectory()).list(),
    async takeCensus() {
      const directory = await getDirectory();
      return link.getLink() === 'live' ? readCensus(directory) : null;
    },
    subscribe: events.subscribe,
    async setState(accessoryId, state, code) {
      // Throws while the link is down, so that the device is not blamed for it.
      link.getSession();
      await sendChange(client, accessoryId, state, code);
    },

    readHistory: (keys, span) => readHistory(client, keys, span),
    listActivity: (accessoryIds, span) => listActivity(client, accessoryIds, span),
    ...createScenes(client),
    ...createAutomations(client),
    ...createOutlook(client),
  };
}
