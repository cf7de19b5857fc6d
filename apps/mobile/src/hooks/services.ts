import { createContext } from 'react';

import type { AiClient, AiEndpoint } from '@/domain/assistant/assistant.typings';
import type { HubAccess } from '@/domain/platform/hub.typings';
import type { HomePlatform } from '@/domain/platform/platform.typings';
import type { DeviceLocale, NetworkState, SecretStore } from '@/domain/services/device.typings';
import type { FileExchange } from '@/domain/services/files.typings';
import type { Display, WeatherSource } from '@/domain/services/rest.typings';
import type { CalendarSource, LocationSource } from '@/domain/services/whereabouts.typings';

/** What lies outside the app. Each is picked once, in `providers`. */
export interface Services {
  /** Tokens and keys. */
  secrets: SecretStore;
  /** Whether a network is joined. */
  network: NetworkState;
  /** The device's language, zone and clock. */
  locale: DeviceLocale;
  /** The device's calendar. A browser has none. */
  calendar: CalendarSource | null;
  /** The device's position. */
  location: LocationSource;
  /** Picks and shares files. */
  files: FileExchange;
  /** The last weather that the hub gave. */
  weather: WeatherSource;
  /** Brightness, and staying awake. */
  display: Display;
  /** Answers with a fixed card, for the demo home. */
  standInAi: AiClient;
  createAiClient(endpoint: AiEndpoint): AiClient;
  /** The best of some addresses at which a hub answers. It sends no token. */
  findHub(urls: string[]): Promise<string>;
  createHub(access: HubAccess): HomePlatform;
}

export const ServicesContext = createContext<Services | null>(null);
