import type { Accessory, StateChange } from '@/domain/accessory/accessory.typings';
import { canTake } from '@/domain/accessory/stateChange';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import { PlatformError } from '@/domain/platform/platformError';

import { ALARM_STATES } from '../mappers/alarm';
import { readCelsius, readOnOff, writeCelsius } from '../mappers/attributes';
import { CLIMATE_MODES } from '../mappers/climate';
import { writeSpeed } from '../mappers/fan';
import { readBrightness, readColor, writeLight } from '../mappers/light';
import { asNumber, asPercent, asRecord, compact, findWord, lookUp } from '../wireValues';

/** A scene's target for one entity, in the hub's words. */
type SceneState = Record<string, unknown>;

interface SceneCodec {
  /** Null where the state is none that a scene of ours can set. */
  read(target: SceneState, unit: TemperatureUnit): StateChange | null;
  /** The attributes that the hub acts on and the app has no words for. It ignores the rest. */
  foreign?: string[];
  write(change: StateChange, accessory: Accessory, unit: TemperatureUnit): SceneState;
}

const OTHER_COLOR_FIELDS = ['rgb_color', 'rgbw_color', 'rgbww_color', 'xy_color', 'color_temp'];
const OPEN_STATES = { open: true, closed: false };
const LOCK_STATES = { locked: true, unlocked: false };
const IDLE_VALUES: unknown[] = [undefined, null, 'off', 'none'];

function readLight(target: SceneState): StateChange | null {
  const on = readOnOff(String(target.state));
  if (!on) return on === undefined ? null : { on };
  const mode = target.color_mode ?? (target.hs_color ? 'hs' : 'color_temp');
  return {
    on,
    brightness: readBrightness(target.brightness),
    color: mode === 'color_temp' ? undefined : readColor(target.hs_color),
    kelvin: mode === 'color_temp' ? asNumber(target.color_temp_kelvin) : undefined,
  };
}

/** Hue and saturation cannot say what an RGBW light's white channels do, nor an unread colour. */
function losesColor(target: SceneState, { on, color, kelvin }: StateChange): boolean {
  if (!on) return false;
  if (['rgbw', 'rgbww', 'white'].includes(String(target.color_mode))) return true;
  return !color && kelvin === undefined && OTHER_COLOR_FIELDS.some((field) => target[field]);
}

const CODECS: Partial<Record<Accessory['type'], SceneCodec>> = {
  light: {
    read: readLight,
    foreign: ['effect', 'white'],
    write: (change) =>
      change.on === false || change.brightness === 0
        ? { state: 'off' }
        : { state: 'on', ...writeLight(change) },
  },
  outlet: {
    read({ state }) {
      const on = readOnOff(String(state));
      return on === undefined ? null : { on };
    },
    write: ({ on }) => ({ state: on ? 'on' : 'off' }),
  },
  other: {
    read({ state, percentage }) {
      const on = readOnOff(String(state));
      return on === undefined ? null : { on, speed: on ? asPercent(percentage) : undefined };
    },
    foreign: ['preset_mode', 'oscillating', 'direction'],
    write: ({ on, speed }, { traits }) =>
      on === false || speed === 0
        ? { state: 'off' }
        : { state: 'on', percentage: speed && writeSpeed(speed, traits.speedStep) },
  },
  climate: {
    read(target, unit) {
      const mode = lookUp(CLIMATE_MODES, target.state);
      if (!mode) return null;
      return {
        mode,
        targetTemp: readCelsius(target.temperature, unit),
        targetLow: readCelsius(target.target_temp_low, unit),
        targetHigh: readCelsius(target.target_temp_high, unit),
      };
    },
    foreign: ['preset_mode', 'fan_mode', 'swing_mode', 'swing_horizontal_mode', 'humidity'],
    // The hub's scenes always set a mode, so a bare target keeps the present one.
    write: ({ mode, targetTemp, targetLow, targetHigh }, { state }, unit) => ({
      state: findWord(CLIMATE_MODES, mode ?? state.mode),
      temperature: writeCelsius(targetTemp, unit),
      target_temp_low: writeCelsius(targetLow, unit),
      target_temp_high: writeCelsius(targetHigh, unit),
    }),
  },
  cover: {
    read(target) {
      const open = lookUp(OPEN_STATES, target.state);
      if (open === undefined) return null;
      const position = asPercent(target.current_position);
      const tilt = asPercent(target.current_tilt_position);
      return position === undefined ? { open, tilt } : { position, tilt };
    },
    write: ({ open, position, tilt }) => ({
      state: findWord(OPEN_STATES, position === undefined ? open : position > 0),
      current_position: position && Math.round(position),
      current_tilt_position: tilt && Math.round(tilt),
    }),
  },
  lock: {
    read({ state }) {
      const locked = lookUp(LOCK_STATES, state);
      return locked === undefined ? null : { locked };
    },
    write: ({ locked }) => ({ state: findWord(LOCK_STATES, locked) }),
  },
  alarm: {
    read({ state }) {
      const alarm = lookUp(ALARM_STATES, state);
      if (!alarm || alarm === 'arming' || alarm === 'disarming') return null;
      return alarm === 'pending' || alarm === 'triggered' ? null : { alarm };
    },
    write: ({ alarm }) => ({ state: findWord(ALARM_STATES, alarm) }),
  },
};

/** What a scene does to an accessory, and whether that says it all. Null if it cannot be told. */
export function readSceneState(stored: unknown, accessory: Accessory, unit: TemperatureUnit) {
  // A target is a bare state or has attributes, and YAML reads a bare `on` as true.
  const fields = typeof stored === 'object' ? asRecord(stored) : { state: stored };
  const state = typeof fields.state === 'boolean' ? ['off', 'on'][+fields.state] : fields.state;
  const target: SceneState = { ...fields, state };

  const codec = CODECS[accessory.type];
  const read = codec?.read(target, unit);
  if (!codec || !read) return null;
  // The state of a cover that only tilts follows from its tilt.
  const { openClose, position } = accessory.traits;
  const change = compact(openClose || position ? read : { ...read, open: undefined });
  const hasForeign =
    change.on !== false && codec.foreign?.some((field) => !IDLE_VALUES.includes(target[field]));
  const isWhole = !hasForeign && !losesColor(target, change) && canTake(accessory, change);
  return { change, isWhole };
}

/** Throws `unsupported` for a change that a scene cannot hold. */
export function writeSceneState(change: StateChange, accessory: Accessory, unit: TemperatureUnit) {
  const isSettable = !change.stop && Object.keys(compact(change)).length > 0;
  const { openClose, position } = accessory.traits;
  const onlyTilts = change.tilt !== undefined && !openClose && !position;
  const whole = onlyTilts ? { ...change, open: change.tilt !== 0 } : change;
  const target = CODECS[accessory.type]?.write(whole, accessory, unit);
  if (!isSettable || !target?.state || !canTake(accessory, change)) {
    throw new PlatformError('unsupported', accessory.name);
  }
  return compact(target);
}
