import { makeAccessory } from '@/domain/accessory/accessory.fixture';
import { summariseSecurity } from '@/domain/security/securityStatus';

import { createFormat } from './createFormat';
import { describeSecurity } from './describeSecurity';
import { describeState } from './describeState';

const settings = { unit: 'C', timeZone: 'Europe/Rome', uses24Hours: false } as const;
const english = createFormat({ ...settings, language: 'en' });
const italian = createFormat({ ...settings, language: 'it' });

test("numbers and times follow the language, and the home's unit and zone", () => {
  const at = Date.UTC(2027, 0, 6, 18, 42);
  expect([italian.reading('temp', 21.5), italian.time(at)]).toEqual(['21,5 °C', '19:42']);
  expect([english.degrees(-0.04), english.time(at)]).toEqual(['0°', '7:42 PM']);
  expect(createFormat({ ...settings, language: 'en', unit: 'F' }).reading('temp', 20)).toBe(
    '68 °F',
  );
});

test('off, unknown and unreachable read differently', () => {
  const lamps = [
    makeAccessory('a', 'light', { on: false }),
    makeAccessory('b', 'light', {}),
    makeAccessory('c', 'light', {}, { reachable: false }),
  ];
  expect(lamps.map((lamp) => describeState(lamp, english))).toEqual([
    'Off',
    'Unknown',
    'No response',
  ]);
});

test.each([
  [{ locked: true }, { contact: 'closed' }, 'All locked'],
  [{ locked: true }, { contact: 'open' }, '1 open'],
  [{ lockPhase: 'jammed' }, { contact: 'closed' }, '1 unlocked'],
  [{}, { contact: 'closed' }, '1 unknown'],
  [{ locked: true }, {}, '1 unknown'],
] as const)('a lock %j and a door %j read "%s"', (lock, door, text) => {
  const status = summariseSecurity([
    makeAccessory('l', 'lock', lock),
    makeAccessory('d', 'door', door),
  ]);
  expect(describeSecurity(status, english).text).toBe(text);
});
