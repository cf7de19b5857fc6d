export const ACCESSORY_TYPES = [
  'light',
  'outlet',
  'climate',
  'cover',
  'lock',
  'alarm',
  'sensor',
  'other',
] as const;

export type AccessoryType = (typeof ACCESSORY_TYPES)[number];

export type Metric = 'temp' | 'humidity' | 'aqi' | 'co2' | 'pm25';

/** `entry` is a motorised door; `vent` a motorised window or damper. */
export type CoverKind = 'blind' | 'curtain' | 'awning' | 'vent' | 'garage' | 'gate' | 'entry';

/** `bolt` reports whether a lock is thrown, without controlling it. */
export type SensorKind =
  Metric | 'door' | 'window' | 'bolt' | 'motion' | 'smoke' | 'leak' | 'battery';

/** Finer than the type. A `switch` is of type outlet, but the platform does not vouch for that. */
export type AccessoryKind =
  'light' | 'outlet' | 'switch' | 'fan' | 'thermostat' | 'lock' | 'alarm' | CoverKind | SensorKind;

export type ClimateMode = 'off' | 'heat' | 'cool' | 'heatCool' | 'auto' | 'dry' | 'fan';

export type ArmedMode = 'home' | 'away' | 'night' | 'vacation' | 'custom';

/** `pending` is the countdown to `triggered`. */
export type AlarmState = ArmedMode | 'disarmed' | 'arming' | 'disarming' | 'pending' | 'triggered';

export interface LightColor {
  /** 0–360. */
  hue: number;
  /** 0–100. */
  saturation: number;
}

/** The part of a state that a command can set. */
export interface SettableState {
  /** Lights, outlets and fans. */
  on?: boolean;
  /** 1–100. */
  brightness?: number;
  /** A light holds a colour or a white temperature, never both. */
  color?: LightColor;
  /** White temperature. */
  kelvin?: number;
  /** Fan speed, 0–100. */
  speed?: number;
  /** What a thermostat is set to do. */
  mode?: ClimateMode;
  /** °C. */
  targetTemp?: number;
  /** °C, the bottom of a target range. */
  targetLow?: number;
  /** °C, the top of a target range. */
  targetHigh?: number;
  /** Covers: true unless fully closed. As a command, opens or closes all the way. */
  open?: boolean;
  /** Covers: 0 is closed, 100 open. */
  position?: number;
  /** Slat angle, 0–100. */
  tilt?: number;
  /** Absent while a lock moves or is jammed. */
  locked?: boolean;
}

/** Holds only what is known: an absent field is unknown, never off, zero or locked. */
export interface AccessoryState extends SettableState {
  /** What a thermostat is doing right now. */
  activity?: 'heating' | 'cooling' | 'idle';
  /** °C. */
  currentTemp?: number;
  /** Relative humidity, %. */
  humidity?: number;
  /** Air quality index. */
  aqi?: number;
  /** ppm. */
  co2?: number;
  /** µg/m³. */
  pm25?: number;
  /** The way a cover is travelling. */
  moving?: 'opening' | 'closing';
  /** A lock between its two positions. */
  lockPhase?: 'locking' | 'unlocking' | 'jammed';
  /** Door and window sensors. */
  contact?: 'open' | 'closed';
  /** Motion, smoke and leak sensors. */
  detected?: boolean;
  /** Alarm panels. */
  alarm?: AlarmState;
  /** Charge of the device's battery, %. */
  battery?: number;
  /** From devices that report only whether the battery is low. */
  batteryLow?: boolean;
}

export interface StateChange extends SettableState {
  /** Halts a travelling cover. */
  stop?: true;
  /** Arms or disarms. */
  alarm?: ArmedMode | 'disarmed';
}

export interface AccessoryAction {
  /** The accessory to change. */
  accessoryId: string;
  /** The state to bring it to. */
  state: StateChange;
}

export interface Range {
  /** Lowest value, included. */
  min: number;
  /** Highest value, included. */
  max: number;
}

/** What a device really supports. Absent means that it does not. */
export interface AccessoryTraits {
  /** Can be switched on and off. */
  power?: true;
  /** Can be dimmed. */
  brightness?: true;
  /** Takes a hue and saturation. */
  color?: true;
  /** The white temperatures it can show. */
  kelvin?: Range;
  /** Fan speed goes in steps of this many percent. */
  speedStep?: number;
  /** A thermostat's modes. */
  modes?: ClimateMode[];
  /** Limits and step of a thermostat's targets, in °C. */
  target?: Range & { step: number };
  /** A cover that opens and closes. */
  openClose?: true;
  /** A cover that goes to any position. */
  position?: true;
  /** A cover whose slats take any angle. */
  tilt?: true;
  /** A cover that can be halted. */
  stop?: true;
  /** The ways an alarm can be armed. */
  armedModes?: ArmedMode[];
  /** Unlocking or disarming needs a code; with `toSecure`, so does locking or arming. */
  code?: { format: 'number' | 'text'; toSecure: boolean };
  /** Stands for other accessories, so it is left out of counts, bulk actions and undo. */
  group?: true;
  /** What a group stands for, where the platform says. Some may not be listed themselves. */
  memberIds?: string[];
  /** A switch that works a garage door, a gate or a door. */
  opener?: true;
  /** A cover that is only presumed to be a blind. */
  presumed?: true;
  /** A screen, status LED, setting or feature toggle that only looks like a light or outlet. */
  auxiliary?: true;
  /** Measures the air around it: not a fridge, a chip, a dew point or a weather feed. */
  ambient?: true;
}

/** What an accessory is, as opposed to what it is doing. */
export interface AccessoryInfo {
  /** Stable across renames. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** The specification's broad type; a fan is `other`. */
  type: AccessoryType;
  /** The exact sort of device. */
  kind: AccessoryKind;
  /** The platform's room, if it has one. */
  roomPlatformId: string | null;
  /** What it supports. */
  traits: AccessoryTraits;
}

export interface Accessory extends AccessoryInfo {
  /** Empty while unreachable. */
  state: AccessoryState;
  /** False when the device does not answer the platform. */
  reachable: boolean;
  /** When its main state last changed, in epoch milliseconds. */
  changedAt: number | null;
}
