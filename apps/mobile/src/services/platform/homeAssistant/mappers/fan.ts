import { asPercent } from '../wireValues';
import { readOnOff, supports, trait } from './attributes';
import type { DomainMapper } from './mapper.typings';

const FEATURE = { speed: 1, turnOff: 16, turnOn: 32 };

/** The hub counts 66% as the second of three speeds and 67% as the third, so round down. */
export function writeSpeed(speed: number, step = 1): number {
  if (speed === 0) return 0;
  return Math.min(100, Math.floor(Math.max(1, Math.round(speed / step)) * step + 1e-6));
}

export const fan: DomainMapper = {
  describe: ({ attributes }) => ({
    type: 'other',
    kind: 'fan',
    traits: {
      power: trait(supports(attributes, FEATURE.turnOn | FEATURE.turnOff)),
      speedStep: supports(attributes, FEATURE.speed)
        ? asPercent(attributes.percentage_step) || 1
        : undefined,
    },
  }),

  read: ({ state, attributes }) => ({
    on: readOnOff(state),
    speed: asPercent(attributes.percentage),
  }),

  command({ on, speed }, { accessory }) {
    if (on === false) return [{ service: 'turn_off' }];
    if (speed === undefined) return [{ service: 'turn_on' }];
    const data = { percentage: writeSpeed(speed, accessory.traits.speedStep) };
    // Some fans take a speed while off, and stay off.
    const mustStart = speed > 0 && accessory.traits.power && (on || !accessory.state.on);
    return [{ service: mustStart ? 'turn_on' : 'set_percentage', data }];
  },
};
