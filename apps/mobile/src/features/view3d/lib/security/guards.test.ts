import type {
  Accessory,
  AccessoryKind,
  AccessoryState,
} from '@/domain/accessory/accessory.typings';
import { makeInfo, makePlacement, TWO_ROOMS } from '@/domain/plan/plan.fixture';
import { MINUTE } from '@/domain/time';

import { listGuards } from './guards';
import { getGuardStatus, getMotionStrength } from './guardStatus';

const device = (kind: AccessoryKind, state: AccessoryState): Accessory => {
  return { ...makeInfo(kind, kind), state, reachable: true, changedAt: 0 };
};
const CALM = { sourceIds: [], motion: {} };

it('joins a contact and a lock at their door, and leaves a far lock where it is placed', () => {
  const accessories = [
    makeInfo('contact', 'door'),
    makeInfo('near', 'lock'),
    makeInfo('far', 'lock'),
  ];
  const placements = [
    makePlacement('contact', { x: 3.6, y: 1.2, roomId: 'hall' }),
    makePlacement('near', { x: 3.6, y: 1.8, roomId: 'hall' }),
    makePlacement('far', { x: 1, y: 3, roomId: 'hall' }),
  ];
  expect(listGuards({ ...TWO_ROOMS, placements }, accessories)).toMatchObject([
    { key: 'door', accessoryIds: ['contact', 'near'] },
    { accessoryIds: ['far'], opening: null, x: 1, y: 3 },
  ]);
});

it.each([
  [{ contact: 'closed' }, { locked: true }, 'secure'],
  [{ contact: 'closed' }, { locked: false }, 'unlocked'],
  [{ contact: 'open' }, { locked: true }, 'open'],
  [{}, { locked: true }, 'silent'],
  [{ contact: 'closed' }, {}, 'silent'],
] as const)('a door with %j and %j is %s', (contact, lock, status) => {
  expect(getGuardStatus([device('door', contact), device('lock', lock)], CALM)).toBe(status);
});

it('tells a quiet detector from a silent one and from one that has gone off', () => {
  const states = [{ detected: false }, {}, { detected: true }];
  const statuses = states.map((state) => getGuardStatus([device('smoke', state)], CALM));
  expect(statuses).toEqual(['quiet', 'silent', 'alert']);
});

it('fades motion over a quarter of an hour, but only motion that was really seen', () => {
  const clear = device('motion', { detected: false });
  const fading = [0, 7.5, 15].map((minutes) => getMotionStrength(clear, true, minutes * MINUTE));
  expect(fading).toEqual([0.8, 0.4, 0]);
  expect(getMotionStrength(clear, false, 0)).toBe(0);
  expect(getMotionStrength(device('motion', { detected: true }), false, 60 * MINUTE)).toBe(1);
});
