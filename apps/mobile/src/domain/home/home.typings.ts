export type TemperatureUnit = 'C' | 'F';

export interface Coordinates {
  /** Degrees north. */
  latitude: number;
  /** Degrees east. */
  longitude: number;
}

export interface Home {
  /** Keys everything that the app stores for this home. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** Drives the sun. */
  location: Coordinates | null;
  /** IANA zone in which the home's schedules run. */
  timeZone: string;
  /** How temperatures are shown. They are °C everywhere else. */
  temperatureUnit: TemperatureUnit;
  /** Whether this user may read triggers and write scenes and automations. */
  canAdminister: boolean;
}

export interface PlatformFloor {
  /** The platform's id. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** 0 is the ground floor. */
  level: number | null;
}

export interface PlatformRoom {
  /** The platform's id. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** The floor it is on, if the platform knows. */
  floorId: string | null;
  /** The accessory that the platform says speaks for the room's temperature. */
  temperatureSensorId: string | null;
  /** The same for humidity. */
  humiditySensorId: string | null;
}

export interface PlatformRooms {
  /** In no particular order. */
  floors: PlatformFloor[];
  /** In the platform's own order. */
  rooms: PlatformRoom[];
}
