import type { AccessoryKind } from '@/domain/accessory/accessory.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { needsAttention, type RoomFact } from '@/domain/rooms/roomFacts';
import type { Format } from '@/hooks/format/createFormat';
import type { StatusLine } from '@/hooks/format/describeSecurity';

function getOpeningWord(kind: AccessoryKind) {
  if (kind === 'garage' || kind === 'gate') return kind;
  return kind === 'window' || kind === 'vent' ? 'window' : 'door';
}

function describeFact(fact: RoomFact, now: number, { t, duration }: Format): string {
  switch (fact.fact) {
    case 'alert':
      return t(`rooms.fact.alert.${fact.kind}`);
    case 'comfort':
      return t(`rooms.fact.comfort.${fact.level}`);
    case 'oneOpen': {
      const open = t(`rooms.fact.oneOpen.${getOpeningWord(fact.kind)}`);
      if (fact.since === null) return open;
      return t('rooms.fact.since', { open, duration: duration(now - fact.since) });
    }
    case 'motion':
    case 'lightsOff':
      return t(`rooms.fact.${fact.fact}`);
    default:
      return t(`rooms.fact.${fact.fact}`, { count: fact.count });
  }
}

/** "Warm, window open 25 min". */
export function describeRoom(
  room: HomeRoom,
  facts: RoomFact[],
  now: number,
  format: Format,
): StatusLine {
  const count = room.accessories.length;
  if (facts.length === 0) {
    const text = count > 0 ? format.t('rooms.devices', { count }) : format.t('rooms.noDevices');
    return { text, tone: 'muted' };
  }
  const words = facts.map((fact) => describeFact(fact, now, format)).join(', ');
  const text = words.charAt(0).toUpperCase() + words.slice(1);
  if (facts[0]?.fact === 'alert') return { text, tone: 'danger' };
  return { text, tone: facts.some(needsAttention) ? 'warning' : 'muted' };
}
