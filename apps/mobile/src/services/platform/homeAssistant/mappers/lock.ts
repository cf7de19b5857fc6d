import type { AccessoryState } from '@/domain/accessory/accessory.typings';

import { asText, lookUp } from '../wireValues';
import type { DomainMapper } from './mapper.typings';

/** A lock's `code_format` is a regular expression. These take digits only. */
const DIGITS_FORMAT = /^\^?(\\d|\[0-9\])(\{[\d,]+\}|[+*])?\$?$/;

const STATES: Record<string, AccessoryState> = {
  locked: { locked: true },
  unlocked: { locked: false },
  open: { locked: false },
  locking: { lockPhase: 'locking' },
  unlocking: { lockPhase: 'unlocking' },
  opening: { lockPhase: 'unlocking' },
  jammed: { lockPhase: 'jammed' },
};

export const lock: DomainMapper = {
  describe({ attributes }, { hasDefaultCode }) {
    const pattern = asText(attributes.code_format);
    if (!pattern || hasDefaultCode) return { type: 'lock', kind: 'lock', traits: {} };
    const format = DIGITS_FORMAT.test(pattern) ? 'number' : 'text';
    return { type: 'lock', kind: 'lock', traits: { code: { format, toSecure: true } } };
  },
  read: ({ state }) => lookUp(STATES, state) ?? {},
  // Never `open`, which also releases the latch.
  command: ({ locked }) => [{ service: locked ? 'lock' : 'unlock' }],
};
