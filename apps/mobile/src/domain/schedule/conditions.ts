import type { AccessoryState } from '../accessory/accessory.typings';
import { passesTest } from '../routines/accessoryTests';
import type { Condition } from '../routines/automation.typings';
import { getSunPosition } from '../sun';
import { getTimeOfDay, getWeekday } from '../time';
import type { Place } from './almanac';

/** Null where it cannot be known. */
export type Verdict = boolean | null;

export interface Circumstances extends Place {
  /** Epoch milliseconds. */
  at: number;
  /** Left out for a time to come, when no state is known. */
  getState?: (accessoryId: string) => AccessoryState;
}

/** Platforms differ on the very minute of sunrise, so nothing is claimed this near the horizon. */
const HORIZON_MARGIN_DEG = 1;

function judgeAny(verdicts: Verdict[]): Verdict {
  if (verdicts.includes(true)) return true;
  return verdicts.includes(null) ? null : false;
}

const negate = (verdict: Verdict) => (verdict === null ? null : !verdict);

function judge(condition: Condition, circumstances: Circumstances): Verdict {
  const { at, timeZone, location, getState } = circumstances;
  switch (condition.kind) {
    case 'time': {
      const { after, before, weekdays } = condition;
      const time = getTimeOfDay(at, timeZone);
      const inHours =
        after < before ? time >= after && time < before : time >= after || time < before;
      return inHours && weekdays.includes(getWeekday(at, timeZone));
    }
    case 'sun': {
      if (!location) return null;
      const { altitude } = getSunPosition(at, location);
      if (!getState && Math.abs(altitude) < HORIZON_MARGIN_DEG) return null;
      return altitude > 0 === condition.isUp;
    }
    case 'state':
    case 'threshold':
      return getState ? passesTest(condition, getState(condition.accessoryId)) : null;
    case 'group': {
      if (condition.match === 'all') return judgeConditions(condition.conditions, circumstances);
      const any = judgeAny(condition.conditions.map((inner) => judge(inner, circumstances)));
      return condition.match === 'any' ? any : negate(any);
    }
    case 'other':
      return null;
  }
}

/** Whether all the conditions hold. */
export function judgeConditions(conditions: Condition[], circumstances: Circumstances): Verdict {
  return negate(judgeAny(conditions.map((condition) => negate(judge(condition, circumstances)))));
}
