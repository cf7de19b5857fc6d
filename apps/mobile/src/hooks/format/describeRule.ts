import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Condition, Trigger } from '@/domain/routines/automation.typings';
import type { StateTest, ThresholdTest } from '@/domain/routines/rule.schema';
import { getDayOrdinal, getTimeOfDay, HOUR, moment, WEEKDAYS, type Weekday } from '@/domain/time';

import type { Format } from './createFormat';

type Accessories = ReadonlyMap<string, AccessoryInfo>;

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "Tomorrow", or further off "Sat 9". */
export function describeDay(at: number, now: number, { t, date, timeZone }: Format): string {
  const near = NEAR_DAYS[getDayOrdinal(at, timeZone) - getDayOrdinal(now, timeZone) + 1];
  if (near) return t(`ribbon.day.${near}`);
  // A day's moments all ask for its noon, which a format that remembers then words only once.
  const noon = at - getTimeOfDay(at, timeZone) + 12 * HOUR;
  return date(noon, 'ddd D');
}

export function describeMoment(at: number, now: number, format: Format): string {
  return `${describeDay(at, now, format)}, ${format.time(at)}`;
}

export function describeWeekday(day: Weekday, { language }: Format, pattern = 'ddd'): string {
  return moment
    .utc(0)
    .locale(language)
    .isoWeekday(WEEKDAYS.indexOf(day) + 1)
    .format(pattern);
}

function describeWeekdays(weekdays: Weekday[], format: Format): string {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day));
  if (days.length === WEEKDAYS.length) return format.t('automations.days.every');
  if (days.join() === 'mon,tue,wed,thu,fri') return format.t('automations.days.work');
  if (days.join() === 'sat,sun') return format.t('automations.days.weekend');
  return days.map((day) => describeWeekday(day, format)).join(', ');
}

function describeClock(timeOfDay: number, { time, timeZone }: Format): string {
  // On a day without a clock change.
  return time(moment.tz('2027-01-15', timeZone).valueOf() + timeOfDay);
}

function describeTest(
  test: StateTest | ThresholdTest,
  accessories: Accessories,
  format: Format,
): string {
  const { t } = format;
  const name = accessories.get(test.accessoryId)?.name ?? t('ribbon.goneAccessory');
  if (test.kind === 'state') {
    return t('ribbon.command', { name, state: t(`automations.state.${test.state}`).toLowerCase() });
  }
  return t(`automations.rule.${test.side}`, {
    name,
    value: format.reading(test.metric, test.value),
  });
}

function describeTrigger(trigger: Trigger, accessories: Accessories, format: Format): string {
  const { t } = format;
  switch (trigger.kind) {
    case 'time':
      return `${describeClock(trigger.timeOfDay, format)}, ${describeWeekdays(trigger.weekdays, format)}`;
    case 'sun': {
      const event = t(`automations.sunEvent.${trigger.event}`);
      const count = Math.abs(Math.round(trigger.offsetMin));
      if (count === 0) return event;
      return t(`automations.rule.${trigger.offsetMin < 0 ? 'before' : 'after'}`, { event, count });
    }
    case 'pattern': {
      const { hours, minutes, seconds } = trigger;
      return t('automations.rule.pattern', {
        count: hours.length * minutes.length * seconds.length,
      });
    }
    case 'instant':
      return `${format.date(trigger.at, 'D MMM')}, ${format.time(trigger.at)}`;
    case 'other':
      return t('automations.rule.otherTrigger');
    default:
      return describeTest(trigger, accessories, format);
  }
}

export function describeTriggers(
  triggers: Trigger[] | null,
  accessories: Accessories,
  format: Format,
): string {
  if (!triggers?.length) return format.t('automations.rule.hiddenTrigger');
  return [
    ...new Set(triggers.map((trigger) => describeTrigger(trigger, accessories, format))),
  ].join(' · ');
}

export function describeCondition(
  condition: Condition,
  accessories: Accessories,
  format: Format,
): string {
  const { t } = format;
  switch (condition.kind) {
    case 'time': {
      const days = describeWeekdays(condition.weekdays, format);
      if (condition.after === condition.before) return days;
      const [from, to] = [condition.after, condition.before].map((it) => describeClock(it, format));
      return t('automations.rule.between', { from, to, days });
    }
    case 'sun':
      return t(condition.isUp ? 'automations.rule.sunUp' : 'automations.rule.sunDown');
    case 'state':
    case 'threshold':
      return describeTest(condition, accessories, format);
    default:
      return t('automations.rule.otherCondition');
  }
}
