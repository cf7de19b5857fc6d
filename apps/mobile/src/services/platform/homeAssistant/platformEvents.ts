import type { Accessory } from '@/domain/accessory/accessory.typings';
import {
  EVERY_ACCESSORY,
  type PlatformEvent,
  type PlatformTopic,
  type Unsubscribe,
} from '@/domain/platform/platform.typings';

import { createListeners, type Listeners } from './listeners';

/** Each report makes the app list a whole topic again, so a burst is reported once. */
const TOPIC_DELAY_MS = 200;

/** Everything that the platform tells the app. */
export function createPlatformEvents() {
  const watchers = createListeners<[PlatformEvent]>();
  const subscribers = new Map<string, Listeners<[Accessory]>>();
  const timers = new Map<PlatformTopic, ReturnType<typeof setTimeout>>();
  let isClosed = false;

  return {
    watch: watchers.add,
    report: watchers.notify,

    subscribe(accessoryId: string, callback: (accessory: Accessory) => void): Unsubscribe {
      const listeners = subscribers.get(accessoryId) ?? createListeners<[Accessory]>();
      subscribers.set(accessoryId, listeners);
      const remove = listeners.add(callback);
      return () => {
        remove();
        if (subscribers.get(accessoryId)?.isEmpty()) subscribers.delete(accessoryId);
      };
    },

    reportAccessory(accessory: Accessory) {
      subscribers.get(accessory.id)?.notify(accessory);
      subscribers.get(EVERY_ACCESSORY)?.notify(accessory);
    },

    reportTopic(topic: PlatformTopic) {
      if (isClosed || timers.has(topic)) return;
      const report = () => {
        timers.delete(topic);
        watchers.notify({ changed: topic });
      };
      timers.set(topic, setTimeout(report, TOPIC_DELAY_MS));
    },

    close() {
      isClosed = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
