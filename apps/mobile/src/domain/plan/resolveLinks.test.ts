import { makeInfo, makePlacement, TWO_ROOMS } from './plan.fixture';
import type { Opening, Placement } from './plan.schema';
import { resolveLinks } from './resolveLinks';

const accessories = [
  makeInfo('near', 'door'),
  makeInfo('far', 'door'),
  makeInfo('lock', 'lock'),
  makeInfo('lamp', 'light'),
];
const inHall = (id: string, x: number) => makePlacement(id, { roomId: 'hall', x, y: 1.5 });

function linksOfDoor(placements: Placement[], links: Opening['links'] = null) {
  const openings = [{ ...TWO_ROOMS.openings[0]!, links }];
  return resolveLinks({ ...TWO_ROOMS, openings, placements }, accessories).get('door');
}

describe('resolveLinks', () => {
  it('links the nearest sensor and lock that are placed beside an opening', () => {
    const placements = [
      inHall('far', 3.2),
      inHall('near', 3.7),
      inHall('lock', 3.4),
      inHall('lamp', 3.9),
    ];
    expect(linksOfDoor(placements)).toEqual({ contactId: 'near', lockId: 'lock' });
  });

  it('passes over what is across the room or off the map', () => {
    expect(
      linksOfDoor([inHall('far', 1), { ...inHall('near', 3.7), hidden: true }]),
    ).toBeUndefined();
  });

  it("follows the user's choice, also of nothing", () => {
    const placements = [inHall('near', 3.7)];
    expect(linksOfDoor(placements, { contactId: 'far', lockId: null })?.contactId).toBe('far');
    expect(linksOfDoor(placements, { contactId: null, lockId: null })).toBeUndefined();
  });

  it('forgets a chosen sensor that the platform no longer offers', () => {
    expect(linksOfDoor([], { contactId: 'gone', lockId: null })).toBeUndefined();
  });
});
