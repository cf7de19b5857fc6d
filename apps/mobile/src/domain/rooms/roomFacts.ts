import type { Accessory, AccessoryKind } from '../accessory/accessory.typings';
import { isCounted } from '../accessory/accessoryRules';
import type { ComfortLevel } from '../comfort/comfortBands';
import type { RoomClimate } from '../comfort/roomClimate';
import { getAlert, type HomeAlert } from '../security/securityStatus';
import { findDevices, hasComfortBand, listDiscomforts } from './findings';
import type { HomeRoom } from './homeRooms';
import type { HomeSettings } from './homeSettings';

type CountedFact = 'open' | 'unlocked' | 'lightsOn' | 'othersOn' | 'silent' | 'battery';

export type RoomFact =
  | { fact: 'alert'; kind: HomeAlert['kind'] }
  | { fact: 'comfort'; level: ComfortLevel }
  | { fact: 'oneOpen'; kind: AccessoryKind; since: number | null }
  | { fact: CountedFact; count: number }
  | { fact: 'motion' | 'lightsOff' };

const MOST_FACTS = 3;
const MOST_CALM_FACTS = 2;

/** What is worth a sentence about a room, the most pressing first. It claims only what is known. */
export function listRoomFacts(
  room: HomeRoom,
  accessories: readonly Accessory[],
  climate: RoomClimate,
  settings: HomeSettings['accessories'],
): RoomFact[] {
  const { on, open, unlocked, silent, battery } = findDevices(accessories, settings);
  const count = (fact: CountedFact, { length }: unknown[]): RoomFact[] =>
    length > 0 ? [{ fact, count: length }] : [];
  const lamps = accessories.filter((each) => each.type === 'light' && isCounted(each));
  const lit = on.filter(({ type }) => type === 'light');
  const isDark = lamps.length > 0 && lamps.every(({ state }) => state.on === false);

  const alerts = new Set(accessories.flatMap((accessory) => getAlert(accessory)?.kind ?? []));
  const levels = listDiscomforts(room, climate).map(({ level }) => level);
  const isComfortable = levels.length === 0 && climate.temp && hasComfortBand(room);
  if (isComfortable && alerts.size === 0) levels.push('comfortable');
  const comfort = levels.map((level): RoomFact => ({ fact: 'comfort', level }));
  const [onlyOpen] = open.length === 1 ? open : [];
  const hasMotion = accessories.some(
    (each) => each.kind === 'motion' && each.state.detected && isCounted(each),
  );

  const facts: (RoomFact | false)[] = [
    ...[...alerts].map((kind): RoomFact => ({ fact: 'alert', kind })),
    ...comfort.slice(0, 1),
    ...(onlyOpen
      ? [{ fact: 'oneOpen' as const, kind: onlyOpen.kind, since: onlyOpen.changedAt }]
      : count('open', open)),
    ...count('unlocked', unlocked),
    ...comfort.slice(1),
    ...count('silent', silent),
    ...count('battery', battery),
    hasMotion && { fact: 'motion' },
    ...count('lightsOn', lit),
    ...(lamps.length === 0 ? count('othersOn', on) : []),
    isDark && { fact: 'lightsOff' },
  ];
  return facts
    .filter((fact) => fact !== false)
    .filter((fact, index) => index < (needsAttention(fact) ? MOST_FACTS : MOST_CALM_FACTS));
}

export function needsAttention(fact: RoomFact): boolean {
  if (fact.fact === 'comfort') return fact.level !== 'comfortable';
  return !['lightsOn', 'othersOn', 'lightsOff', 'motion'].includes(fact.fact);
}
