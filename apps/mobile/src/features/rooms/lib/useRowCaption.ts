import { isProtected } from '@/domain/accessory/accessoryRules';
import type { ManualCommand } from '@/domain/commands/manualCommand';
import type { ActivityEntry } from '@/domain/history/history.typings';
import { findCause } from '@/domain/rooms/stateCause';
import { getLocalDay } from '@/domain/time';
import { useStateCaption } from '@/features/accessories';
import { describeState } from '@/hooks/format/describeState';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useFormat } from '@/hooks/useFormat';
import { useNextChange } from '@/hooks/useNextChange';
import { useNow } from '@/hooks/useNow';
import { useLink } from '@/hooks/useSession';
import { useCommandLogStore } from '@/store/commandLogStore';
import { getDayNumber } from '@/store/createDayStore';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

import { describeBattery } from './describeBattery';
import { describeCause, describePastTime } from './describeCause';

function findLastCommand(days: Record<number, ManualCommand[]>, id: string, now: number) {
  const today = getDayNumber(now);
  return [...(days[today - 1] ?? []), ...(days[today] ?? [])]
    .filter(({ accessoryId }) => accessoryId === id)
    .at(-1);
}

/** What an accessory is doing, why, and what comes next: "On by Evening, 17:02 · off at 23:00". */
export function useRowCaption(accessory: LiveAccessory, entry: ActivityEntry | undefined): string {
  const { id, state, traits } = accessory;
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const present = useStateCaption(accessory);
  const next = useNextChange(id);
  const command = useCommandLogStore(({ days }) => findLastCommand(days, id, now));
  const choice = useHomeSettingsStore((settings) => settings.accessories[id]?.protected);
  if (useLink() !== 'live') return t('common.notConnected');

  // A lamp's level stands beside its slider.
  const headline = traits.brightness && state.on ? t('state.on') : present;
  const parts = [headline];
  const found = accessory.pending ? null : findCause(accessory, entry, command);
  if (found) {
    const time = describePastTime(found.at, now, format);
    const main = found.state && describeState({ ...accessory, state: found.state }, format);
    if (main === headline) parts.pop();
    parts.push(`${main ? describeCause(main, found.cause, format) : t('rooms.you')}, ${time}`);
  }
  if (next) {
    const isToday = next.at < getLocalDay(now, format.timeZone).to;
    // "Closed at 17:00" alone would read as something that has happened.
    const isSwitched = next.change.on !== undefined;
    const today = isSwitched ? next.text : t('rooms.later', { change: next.text });
    parts.push(isToday ? today : t('rooms.tomorrow', { change: next.text }));
  }
  if (isProtected(accessory, choice)) parts.push(t('state.protected'));
  return [...parts, describeBattery(accessory, format)].filter(Boolean).join(' · ');
}
