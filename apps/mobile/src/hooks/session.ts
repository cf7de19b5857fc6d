import { createContext } from 'react';

import type { Floorplan } from '@/domain/plan/plan.schema';
import type { DemoPlatform } from '@/domain/platform/demo.typings';
import { EVERY_ACCESSORY, type HomePlatform } from '@/domain/platform/platform.typings';

import { CommandTracker } from './commands/commandTracker';
import { createCommands, type Commands } from './commands/createCommands';
import { LiveAccessories } from './live/liveAccessories';
import { newId } from './newId';

export interface SessionSource {
  /** Keys the home's stored data. */
  homeId: string;
  /** The demo home or a hub. */
  platform: HomePlatform;
  /** The same platform, if it is the demo home. */
  demo: DemoPlatform | null;
  /** The plan until the user saves one: furnished for the demo home, else empty. */
  firstPlan: Floorplan;
}

/** One open home. */
export interface Session extends SessionSource {
  /** Keys its queries. */
  id: string;
  /** Its accessories' states. */
  live: LiveAccessories;
  /** The command path. */
  commands: Commands;
  /** Ends the link and every timer. */
  close(): void;
}

export const SessionContext = createContext<Session | null>(null);

export function openSession(source: SessionSource): Session {
  const { platform } = source;
  const live = new LiveAccessories();
  const tracker = new CommandTracker(platform, live);
  const stops = [
    platform.watch((event) => 'link' in event && live.setLinked(event.link === 'live')),
    platform.subscribe(EVERY_ACCESSORY, (accessory) => {
      live.receive(accessory);
      tracker.check(accessory.id);
    }),
  ];
  live.setLinked(platform.getLink() === 'live');
  // The link reports a refusal or a failure, and the platform keeps trying by itself.
  platform.requestPermission().catch(() => undefined);

  return {
    ...source,
    id: newId(),
    live,
    commands: createCommands(platform, live, tracker),
    close() {
      stops.forEach((stop) => stop());
      tracker.close();
      live.close();
      platform.close();
    },
  };
}
