import * as v from 'valibot';

import type { StateChange } from './accessory.typings';

const finite = v.pipe(v.number(), v.finite());
const percent = v.pipe(v.number(), v.minValue(0), v.maxValue(100));

export const stateChangeSchema: v.GenericSchema<StateChange> = v.partial(
  v.object({
    on: v.boolean(),
    brightness: percent,
    color: v.object({ hue: finite, saturation: finite }),
    kelvin: finite,
    speed: percent,
    mode: v.picklist(['off', 'heat', 'cool', 'heatCool', 'auto', 'dry', 'fan']),
    targetTemp: finite,
    targetLow: finite,
    targetHigh: finite,
    open: v.boolean(),
    position: percent,
    tilt: percent,
    stop: v.literal(true),
    locked: v.boolean(),
    alarm: v.picklist(['disarmed', 'home', 'away', 'night', 'vacation', 'custom']),
  }),
);
