import type { LightColor, StateChange } from '@/domain/accessory/accessory.typings';

import { asList, asNumber, asPercent, compact } from '../wireValues';
import { readOnOff, trait } from './attributes';
import type { DomainMapper } from './mapper.typings';

const HUE_MODES: unknown[] = ['hs', 'xy', 'rgb', 'rgbw', 'rgbww'];
const UNDIMMABLE_MODES: unknown[] = ['onoff', 'unknown'];
/** What the hub assumes for a light that gives no limits. */
const DEFAULT_KELVIN = { min: 2000, max: 6535 };
const FULL_BRIGHTNESS = 255;

export function readBrightness(value: unknown): number | undefined {
  const level = asNumber(value);
  if (level === undefined) return undefined;
  return Math.min(100, Math.max(1, Math.round((level / FULL_BRIGHTNESS) * 100)));
}

export function readColor(value: unknown): LightColor | undefined {
  const [first, second] = asList(value);
  const hue = asNumber(first);
  const saturation = asPercent(second);
  return hue === undefined || saturation === undefined ? undefined : { hue, saturation };
}

/** The hub takes one colour field at most. */
export function writeLight({ brightness, color, kelvin }: StateChange) {
  return compact({
    brightness: brightness && Math.round((brightness / 100) * FULL_BRIGHTNESS),
    hs_color: color && [color.hue, color.saturation],
    color_temp_kelvin: color ? undefined : kelvin && Math.round(kelvin),
  });
}

export const light: DomainMapper = {
  describe({ attributes }) {
    const modes = asList(attributes.supported_color_modes);
    const kelvin = {
      min: asNumber(attributes.min_color_temp_kelvin) ?? DEFAULT_KELVIN.min,
      max: asNumber(attributes.max_color_temp_kelvin) ?? DEFAULT_KELVIN.max,
    };
    const isDimmable =
      modes.length > 0
        ? modes.some((mode) => !UNDIMMABLE_MODES.includes(mode))
        : asNumber(attributes.brightness) !== undefined;
    return {
      type: 'light',
      kind: 'light',
      traits: {
        power: true,
        brightness: trait(isDimmable),
        color: trait(modes.some((mode) => HUE_MODES.includes(mode))),
        kelvin: modes.includes('color_temp') && kelvin.min < kelvin.max ? kelvin : undefined,
      },
    };
  },

  read({ state, attributes }) {
    const on = readOnOff(state);
    if (!on) return { on };
    // A white light also reports the nearest colour, so the mode decides which one holds.
    const mode = attributes.color_mode;
    return {
      on,
      brightness: readBrightness(attributes.brightness),
      color: HUE_MODES.includes(mode) ? readColor(attributes.hs_color) : undefined,
      kelvin: mode === 'color_temp' ? asNumber(attributes.color_temp_kelvin) : undefined,
    };
  },

  command(change) {
    if (change.on === false || change.brightness === 0) return [{ service: 'turn_off' }];
    return [{ service: 'turn_on', data: writeLight(change) }];
  },
};
