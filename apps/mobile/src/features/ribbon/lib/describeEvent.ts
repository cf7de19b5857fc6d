import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Automation } from '@/domain/routines/automation.typings';
import { mayNotApply } from '@/domain/schedule';
import type { RibbonEvent } from '@/domain/schedule/ribbonEvents';
import type { Format } from '@/hooks/format/createFormat';
import { describeChange } from '@/hooks/format/describeChange';
import { describeDay, describeMoment } from '@/hooks/format/describeRule';

/** What it takes to put an event into words. */
export interface Wording {
  /** The user's language. */
  format: Format;
  /** Days are named from it. */
  now: number;
  /** By id. */
  accessories: ReadonlyMap<string, AccessoryInfo>;
  /** By id. */
  automations: ReadonlyMap<string, Automation>;
}

export function getEventTitle(
  event: RibbonEvent,
  { format, accessories, automations }: Wording,
): string {
  const { t } = format;
  switch (event.kind) {
    case 'automation':
      return automations.get(event.automationId)?.name ?? t('ribbon.goneAutomation');
    case 'sun':
      return t(`ribbon.${event.event}`);
    case 'calendar':
      return event.entry.title || t('ribbon.untitled');
    case 'manual': {
      const { accessoryId, change } = event.command;
      const name = accessories.get(accessoryId)?.name ?? t('ribbon.goneAccessory');
      return t('ribbon.command', { name, state: describeChange(change, format).toLowerCase() });
    }
  }
}

function describeTime(event: RibbonEvent, { format, now }: Wording): string {
  if (event.kind !== 'calendar') return describeMoment(event.at, now, format);
  const { start, end, allDay } = event.entry;
  if (allDay) return `${describeDay(event.at, now, format)}, ${format.t('ribbon.allDay')}`;
  return `${describeMoment(start, now, format)}–${format.time(end)}`;
}

function describeStatus(event: RibbonEvent, { t }: Format): string | null {
  if (event.status === 'failed') return t('ribbon.status.failed');
  if (event.kind === 'sun') return null;
  if (event.kind === 'calendar') return t('ribbon.status.calendar');
  if (event.kind === 'manual') return t(`ribbon.source.${event.command.source}`);
  const { skip, upcoming } = event;
  if (skip?.phase === 'missed') return t('ribbon.status.missed');
  if (skip) return t(mayNotApply(skip) ? 'ribbon.status.mayNotApply' : 'ribbon.status.skipped');
  if (!upcoming) return t('ribbon.status.ran');
  if (upcoming.repeats) return t('ribbon.status.repeats');
  return t(upcoming.certain ? 'ribbon.status.upcoming' : 'ribbon.status.ifConditions');
}

/** "Today, 22:00 · Skipped". */
export function getEventCaption(event: RibbonEvent, wording: Wording): string {
  return [describeTime(event, wording), describeStatus(event, wording.format)]
    .filter(Boolean)
    .join(' · ');
}
