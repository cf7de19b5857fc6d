import type { Accessory, StateChange } from '../accessory/accessory.typings';
import type { ActivityEntry, Series, SeriesKey, TimeSpan } from '../history/history.typings';
import type { Home, PlatformRooms } from '../home/home.typings';
import type { CalendarEvent, WeatherFeed } from '../outlook/outlook.typings';
import type { AutomationPlatform } from '../routines/automation.typings';
import type { Scene, SceneDraft } from '../routines/scene.typings';

export type Unsubscribe = () => void;

/** `lost` keeps retrying by itself; `denied` never does. */
export type Link = 'connecting' | 'live' | 'lost' | 'denied';

/** What has to be listed again. `directory` is the home, its rooms and its accessories. */
export type PlatformTopic = 'directory' | 'scenes' | 'automations' | 'runs' | 'weather';

export type PlatformEvent = { link: Link } | { changed: PlatformTopic };

/** Subscribes to every accessory at once. */
export const EVERY_ACCESSORY = '*';

/** Which accessories exist, offered or not. It alone may take a placement off the map. */
export interface Census {
  /** Includes the offline, hidden and disabled ones. */
  ids: ReadonlySet<string>;
  /** False for an id whose absence proves nothing. */
  covers(accessoryId: string): boolean;
}

export interface LinkPlatform {
  /**
   * Opens the link. Rejects if the platform cannot be reached, and then keeps trying until
   * `close`. Call it before anything else; further calls reuse an open link.
   */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Turns `live` only once every state has caught up. */
  getLink(): Link;
  /** Reports the link, and whatever has to be listed again. */
  watch(listener: (event: PlatformEvent) => void): Unsubscribe;
  /** Tests the link now, or retries a lost one: for a return to the foreground. */
  checkLink(): void;
  /** Ends the link and every timer. */
  close(): void;
}

export interface AccessoryPlatform {
  listHomes(): Promise<Home[]>;
  listRooms(homeId: string): Promise<PlatformRooms>;
  listAccessories(homeId: string): Promise<Accessory[]>;
  /** Null while the platform is starting or in recovery, when its list cannot be trusted. */
  takeCensus(homeId: string): Promise<Census | null>;
  /** Calls back once per change, also for those made while the link was lost. */
  subscribe(accessoryId: string, callback: (accessory: Accessory) => void): Unsubscribe;
  /** Resolves when the platform takes the command. Only the state that follows confirms it. */
  setState(accessoryId: string, state: StateChange, code?: string): Promise<void>;
}

export interface ScenePlatform {
  listScenes(): Promise<Scene[]>;
  runScene(id: string): Promise<void>;
  /** Resolves with the scene's id once it is listed and can run. */
  saveScene(draft: SceneDraft): Promise<string>;
  deleteScene(id: string): Promise<void>;
}

export interface HistoryPlatform {
  /** One series per key, in order. Each starts with the value held at `span.from`, if known. */
  readHistory(keys: SeriesKey[], span: TimeSpan): Promise<Series[]>;
  /** Changes of main state, oldest first. Sensors that report numbers have none. */
  listActivity(accessoryIds: string[], span: TimeSpan): Promise<ActivityEntry[]>;
}

export interface OutlookPlatform {
  listWeather(): Promise<WeatherFeed[]>;
  listCalendarEvents(span: TimeSpan): Promise<CalendarEvent[]>;
}

/** The smart home platform. Every call rejects with a `PlatformError`. */
export interface HomePlatform
  extends
    LinkPlatform,
    AccessoryPlatform,
    ScenePlatform,
    AutomationPlatform,
    HistoryPlatform,
    OutlookPlatform {}
