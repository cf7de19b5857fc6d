import { makeAccessory } from '../accessory/accessory.fixture';
import { parseAiAddress } from './aiAddress';
import { checkAction, readCards } from './proposals';

const known = new Map([
  ['hall light', makeAccessory('lamp-1', 'light', { on: true })],
  ['radiator', makeAccessory('heat-1', 'thermostat', { mode: 'heat' })],
  ['front door', makeAccessory('lock-1', 'lock', { locked: true })],
]);

test('an action may name its accessory in any case', () => {
  expect(checkAction({ accessory: ' HALL  Light', state: { on: false } }, known)).toEqual({
    accessoryId: 'lamp-1',
    state: { on: false },
  });
});

test.each([
  ['an unknown accessory', { accessory: 'Oven', state: { on: true } }],
  ['an id in place of a name', { accessory: 'lamp-1', state: { on: true } }],
  ['a state that it does not have', { accessory: 'Front door', state: { on: true } }],
  ['a mode that it does not have', { accessory: 'Radiator', state: { mode: 'cool' } }],
  ['a target beyond its limits', { accessory: 'Radiator', state: { targetTemp: 70 } }],
  ['more than a card would say', { accessory: 'Hall light', state: { on: true, kelvin: 3000 } }],
  ['a value of the wrong type', { accessory: 'Hall light', state: { on: 'off' } }],
  ['no state', { accessory: 'Hall light', state: {} }],
  ['a sentence', 'unlock the door'],
])('refuses %s', (_, action) => expect(checkAction(action, known)).toBeNull());

test('a card with a bad action is dropped and counted, and plain advice is kept', () => {
  const cards = [
    { text: 'Open a window', action: null },
    { text: 'I will start the oven', action: { accessory: 'Oven', state: { on: true } } },
    { text: 'Too bright', action: { accessory: 'Hall light', state: { brightness: 20 } } },
  ];
  const home = { known, getRoomKey: () => 'hall', newId: () => 'id', now: 0 };
  expect(readCards(cards, home)).toMatchObject({
    dropped: 1,
    proposals: [
      { action: null, roomKey: null },
      { action: { accessoryId: 'lamp-1' }, roomKey: 'hall', status: 'new' },
    ],
  });
});

test.each([
  [' HTTPS://AI.Example.com/v1/ ', { url: 'https://ai.example.com/v1' }],
  ['ai.example.com', { url: 'https://ai.example.com/v1' }],
  ['ai.example.com/Api/v2/chat/completions', { url: 'https://ai.example.com/Api/v2' }],
  ['https://ai.example.com/chat/completions', { url: 'https://ai.example.com' }],
  ['192,168,1,20:8080', { url: 'http://192.168.1.20:8080/v1' }],
  ['  ', { problem: 'empty' }],
  ['ftp://ai.example.com', { problem: 'scheme' }],
  ['https://me:pw@ai.example.com', { problem: 'credentials' }],
  ['localhost:99999', { problem: 'port' }],
  ['ai.example.com/v1?key=1', { problem: 'query' }],
])('reads the address "%s"', (text, expected) => expect(parseAiAddress(text)).toEqual(expected));
