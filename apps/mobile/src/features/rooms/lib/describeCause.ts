import type { Cause } from '@/domain/history/history.typings';
import { getLocalDay } from '@/domain/time';
import type { Format } from '@/hooks/format/createFormat';

/** "19:42", or "Tue 23:00" before today. */
export function describePastTime(at: number, now: number, format: Format): string {
  const isToday = at >= getLocalDay(now, format.timeZone).from;
  return isToday ? format.time(at) : `${format.date(at, 'ddd')} ${format.time(at)}`;
}

/** "On by Evening". */
export function describeCause(state: string, cause: Cause | null, { t }: Format): string {
  if (!cause) return state;
  return 'name' in cause
    ? t('rooms.cause.named', { state, name: cause.name })
    : t(`rooms.cause.${cause.by}`, { state });
}
