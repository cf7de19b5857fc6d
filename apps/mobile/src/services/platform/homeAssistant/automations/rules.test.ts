import fc from 'fast-check';

import { toDraft } from '@/domain/routines/automationDraft';
import type { AutomationDraft } from '@/domain/routines/rule.schema';
import { HOUR, MINUTE, WEEKDAYS } from '@/domain/time';

import { writeRule } from './rules';
import { createStateClient, readAutomation } from './rules.fixture';

const client = createStateClient(
  {
    'light.desk': ['on', { supported_color_modes: ['hs'] }],
    'light.hall': ['off', { supported_color_modes: ['onoff'] }],
    'sensor.porch': ['50', { device_class: 'temperature', unit_of_measurement: '°F' }],
    'sensor.alarm': ['2027-01-07T05:30:00+00:00', { device_class: 'timestamp' }],
    'binary_sensor.door': ['off', { device_class: 'door' }],
    'input_datetime.wake': ['06:45:00'],
    'input_datetime.trip': ['2027-01-08 09:00:00'],
    'scene.film': ['unknown'],
  },
  'F',
);

const AT_TEN = { trigger: 'time', at: '22:00' };
const DESK_OFF = { action: 'light.turn_off', target: { entity_id: 'light.desk' } };
const read = (config: object) =>
  readAutomation({ triggers: AT_TEN, actions: DESK_OFF, ...config }, client);
const readTrigger = (triggers: object) => read({ triggers }).triggers;

describe('a trigger', () => {
  it.each([
    ['-00:30', -30],
    ['-01:30:00', -90],
    ['+00:10:00', 10],
    [-600, -10],
    [{ hours: 1, minutes: 5 }, 65],
  ])('takes the sun offset %j', (offset, offsetMin) => {
    expect(readTrigger({ platform: 'sun', event: 'sunset', offset })).toEqual([
      { kind: 'sun', event: 'sunset', offsetMin },
    ]);
  });

  it('counts the offset of the newer sun triggers backwards unless told otherwise', () => {
    const offset = { minutes: 20 };
    const triggers = [
      { trigger: 'sun.sunrise', options: { offset } },
      { trigger: 'sun.dusk', options: { offset, offset_type: 'after' } },
    ];
    expect(readTrigger({ triggers })).toEqual([
      { kind: 'sun', event: 'sunrise', offsetMin: -20 },
      { kind: 'sun', event: 'dusk', offsetMin: 20 },
    ]);
  });

  it('reads a pattern as the hub does', () => {
    expect(readTrigger({ trigger: 'time_pattern', hours: '/10' })).toEqual([
      { kind: 'pattern', hours: [0, 10, 20], minutes: [0], seconds: [0] },
    ]);
    expect(readTrigger({ trigger: 'time_pattern', minutes: '/59' })).toMatchObject([
      { minutes: [0, 59], seconds: [0] },
    ]);
  });

  it('takes its time from a helper or a sensor', () => {
    const at = [
      { entity_id: 'input_datetime.wake', offset: '-07:00' },
      'input_datetime.trip',
      'sensor.alarm',
    ];
    expect(readTrigger({ trigger: 'time', at })).toMatchObject([
      { kind: 'time', timeOfDay: 23.75 * HOUR },
      { kind: 'instant', at: Date.parse('2027-01-08T08:00Z') },
      { kind: 'instant', at: Date.parse('2027-01-07T05:30Z') },
    ]);
  });

  it.each([
    { trigger: 'time', at: '{{ later }}' },
    { trigger: 'time', at: '25:00' },
    { trigger: 'time', at: 'input_datetime.missing' },
    { trigger: 'time', at: { entity_id: 'sensor.alarm', offset: '00:05' } },
    { trigger: 'time_pattern', minutes: '00:02:00' },
    { trigger: 'time_pattern' },
    { trigger: 'sun', event: 'sunset', offset: '{{ offset }}' },
    { ...AT_TEN, enabled: '{{ wanted }}' },
    { trigger: 'door.opened' },
  ])('is never guessed: %j', (trigger) => {
    expect(readTrigger(trigger)).toEqual([{ kind: 'other' }]);
  });

  it('has its limit converted from the unit of its sensor', () => {
    expect(readTrigger({ trigger: 'numeric_state', entity_id: 'sensor.porch', below: 41 })).toEqual(
      [{ kind: 'threshold', accessoryId: 'sensor.porch', metric: 'temp', side: 'below', value: 5 }],
    );
  });
});

describe('what an automation does', () => {
  it('is known up to its first wait, for rooms and for actions of a device too', () => {
    const actions = [
      { scene: 'scene.film' },
      { service: 'light.turn_on', target: { area_id: 'hall' } },
      { device_id: 'x', domain: 'light', type: 'turn_off', entity_id: 'light.hall' },
      { delay: 60 },
      DESK_OFF,
    ];
    expect(read({ actions })).toMatchObject({
      sceneIds: ['scene.film'],
      actions: [
        { accessoryId: 'light.desk', state: { on: true } },
        { accessoryId: 'light.hall', state: { on: false } },
      ],
    });
  });
});

describe('editing', () => {
  it('is offered for a plain automation', () => expect(read({}).editable).toBe(true));

  it.each([
    { triggers: [AT_TEN, AT_TEN] },
    { triggers: { ...AT_TEN, id: 'late' } },
    {
      triggers: {
        trigger: 'state',
        entity_id: 'binary_sensor.door',
        from: 'off',
        to: 'on',
        for: 60,
      },
    },
    { conditions: '{{ is_state("person.a", "home") }}' },
    { conditions: { condition: 'time', after: '08:00', enabled: false } },
    { actions: { ...DESK_OFF, data: { transition: 5 } } },
    { actions: [DESK_OFF, { action: 'notify.phone' }] },
    { actions: [DESK_OFF, { scene: 'scene.film' }] },
    {
      actions: { action: 'light.turn_on', target: { entity_id: 'light.desk' }, data: '{{ look }}' },
    },
    {
      actions: {
        action: 'light.turn_on',
        target: { entity_id: 'light.hall' },
        data: { brightness: 128 },
      },
    },
  ])('is not offered where it would lose something: %j', (config) => {
    expect(read(config).editable).toBe(false);
  });

  it('gives back any draft that it wrote', () => {
    const time = fc.nat(24 * 60 - 1).map((minutes) => minutes * MINUTE);
    const weekdays = fc.subarray([...WEEKDAYS], { minLength: 1 });
    const test = fc.oneof(
      fc.record({
        kind: fc.constant('state'),
        accessoryId: fc.constant('binary_sensor.door'),
        state: fc.constantFrom('open', 'closed'),
      }),
      fc.record({
        kind: fc.constant('threshold'),
        accessoryId: fc.constant('sensor.porch'),
        metric: fc.constant('temp'),
        side: fc.constantFrom('above', 'below'),
        value: fc.integer({ min: -40, max: 80 }).map((halves) => halves / 2),
      }),
    );
    const drafts = fc.record({
      trigger: fc.oneof(
        test,
        fc.record({ kind: fc.constant('time'), timeOfDay: time, weekdays }),
        fc.record({
          kind: fc.constant('sun'),
          event: fc.constantFrom('sunrise', 'sunset'),
          offsetMin: fc.integer({ min: -720, max: 720 }),
        }),
      ),
      conditions: fc.array(
        fc.oneof(
          test,
          fc.record({ kind: fc.constant('time'), after: time, before: time, weekdays }),
        ),
        { maxLength: 3 },
      ),
      sceneId: fc.constantFrom(null, 'scene.film'),
      actions: fc
        .integer({ min: 1, max: 100 })
        .map((brightness) => [{ accessoryId: 'light.desk', state: { on: true, brightness } }]),
    });
    fc.assert(
      fc.property(drafts, (rule) => {
        const draft = { id: 'test', name: 'Test', ...rule } as AutomationDraft;
        const automation = readAutomation(writeRule(client, draft), client);
        expect([automation.editable, toDraft(automation)]).toEqual([true, draft]);
      }),
      { seed: 6, numRuns: 200 },
    );
  });
});
