import type { AlarmState, ArmedMode } from '@/domain/accessory/accessory.typings';

import { asText, findWord, lookUp } from '../wireValues';
import { supports } from './attributes';
import type { DomainMapper } from './mapper.typings';

const ARMING_FEATURES: [ArmedMode, number][] = [
  ['home', 1],
  ['away', 2],
  ['night', 4],
  ['vacation', 32],
  ['custom', 16],
];

export const ALARM_STATES: Record<string, AlarmState> = {
  disarmed: 'disarmed',
  arming: 'arming',
  disarming: 'disarming',
  pending: 'pending',
  triggered: 'triggered',
  armed_home: 'home',
  armed_away: 'away',
  armed_night: 'night',
  armed_vacation: 'vacation',
  armed_custom_bypass: 'custom',
};

export const alarm: DomainMapper = {
  describe({ attributes }, { hasDefaultCode }) {
    const codeFormat = asText(attributes.code_format);
    const format = codeFormat === 'number' ? 'number' : 'text';
    const toSecure = attributes.code_arm_required !== false && !hasDefaultCode;
    return {
      type: 'alarm',
      kind: 'alarm',
      traits: {
        armedModes: ARMING_FEATURES.flatMap(([mode, bit]) =>
          supports(attributes, bit) ? mode : [],
        ),
        code: codeFormat ? { format, toSecure } : undefined,
      },
    };
  },

  read: ({ state }) => ({ alarm: lookUp(ALARM_STATES, state) }),

  command(change) {
    // Each service is named after the state that it leads to: `armed_home`, `alarm_arm_home`.
    const state = change.alarm && findWord(ALARM_STATES, change.alarm);
    return state ? [{ service: `alarm_${state.replace('armed', 'arm')}` }] : [];
  },
};
