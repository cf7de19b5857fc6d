import type { Accessory } from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import type { PlatformTopic, Unsubscribe } from '@/domain/platform/platform.typings';

import type { HubMessage } from './link/link.typings';
import type { RestMethod } from './link/restCall';
import type { EntityReader, HubEntity } from './mirror/entityStates';

export interface HubFacts {
  /** Gate admin calls on this: a refused REST call counts as a failed login on the hub. */
  isAdmin: boolean;
  /** The hub's id for the token's user. */
  userId: string | null;
  /** What thermostats and service calls use. */
  unit: TemperatureUnit;
  /** IANA zone. */
  timeZone: string;
}

/** What the parts of the adapter share. Every call is timed, and rejects with a `PlatformError`. */
export interface HubClient {
  /** Await it before reading. It rejects if the hub has never been reached. */
  ready(): Promise<void>;
  getFacts(): HubFacts;

  send<Result = unknown>(message: HubMessage, timeoutMs?: number): Promise<Result>;
  /** Ends with the link, and is not renewed. */
  subscribe<Event>(message: HubMessage, onEvent: (event: Event) => void): Promise<Unsubscribe>;
  /** `action` is a domain and service, such as `scene.turn_on`. */
  callService(action: string, entityId: string, data?: object): Promise<void>;
  /** `path` follows `/api/`. A GET that finds nothing gives null. */
  rest(method: RestMethod, path: string, body?: object): Promise<unknown>;

  /** Raw states, as last heard. */
  entities: EntityReader;
  /** The app's id for any entity: an accessory, a scene or an automation. */
  getId(entityId: string): string;
  getEntityId(id: string): string | undefined;
  getName(entity: HubEntity): string;
  /** False for an entity that is hidden, disabled, a setting or a diagnostic. */
  isOffered(entityId: string): boolean;
  getAccessory(accessoryId: string): Accessory | undefined;

  /** Tells the app to list a topic again. Bursts are merged. */
  emit(topic: PlatformTopic): void;
  /** After each catch-up, when anything cached may be stale. */
  onLive(listener: () => void): Unsubscribe;
}
