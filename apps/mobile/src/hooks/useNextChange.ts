import { isFulfilled } from '@/domain/accessory/stateChange';
import type { PlannedChange } from '@/domain/schedule';
import { DAY } from '@/domain/time';

import { describeChange } from './format/describeChange';
import { useSchedule } from './routines/useSchedule';
import { useAccessory } from './useAccessory';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

export interface NextChange extends PlannedChange {
  /** "off at 23:00", to follow other words. */
  text: string;
}

/** The first thing that an automation is certain to change about an accessory within a day. */
export function useNextChange(accessoryId: string): NextChange | null {
  const format = useFormat();
  const now = useNow();
  const accessory = useAccessory(accessoryId);
  const planned = useSchedule().changes.get(accessoryId);
  if (!accessory?.reachable) return null;
  const next = planned?.find(({ change }) => !isFulfilled(accessory.state, change));
  if (!next || next.at >= now + DAY) return null;
  const state = describeChange(next.change, format).toLowerCase();
  return { ...next, text: format.t('ribbon.nextChange', { state, time: format.time(next.at) }) };
}
