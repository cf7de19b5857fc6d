import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { KnownAccessories } from '@/domain/assistant/proposals';
import type { Series } from '@/domain/history/history.typings';
import { findExtremes } from '@/domain/history/seriesValues';
import { groupBy } from '@/domain/plan/groupBy';
import { foldText } from '@/domain/text/foldText';
import type { Format } from '@/hooks/format/createFormat';
import { describeState } from '@/hooks/format/describeState';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';

/** Keeps a request within a small model's context window. */
export const MOST_SUMMARISED = 200;

export interface HomeSummary {
  /** Shown to the user, and sent to the provider, letter for letter. */
  text: string;
  /** Stays on the device, to check the reply against. */
  known: KnownAccessories;
}

interface SummarySource {
  accessories: readonly LiveAccessory[];
  /** How many more the home has. */
  leftOut: number;
  series: readonly Series[];
  getRoomName(accessoryId: string): string | undefined;
}

/** A name is one line, so that it cannot pass for another room or device. */
const toLine = (name: string) => name.replace(/\s+/g, ' ').trim();

/** Names, types, states and recent readings. It is given no coordinates, and writes no id. */
export function summariseHome(source: SummarySource, format: Format): HomeSummary {
  const { accessories, leftOut, getRoomName } = source;
  const { t, reading } = format;
  const known = new Map<string, AccessoryInfo>();
  const histories = groupBy(source.series, ({ accessoryId }) => accessoryId);

  function describe(accessory: LiveAccessory) {
    // The provider refers to an accessory by name, so namesakes are numbered.
    let name = toLine(accessory.name);
    for (let n = 2; known.has(foldText(name)); n += 1) name = `${toLine(accessory.name)} #${n}`;
    known.set(foldText(name), accessory);

    const ranges = (histories.get(accessory.id) ?? []).flatMap(({ metric, points }) => {
      const extremes = points.length > 1 && findExtremes(points);
      if (!extremes) return [];
      return t('assistant.context.range', {
        metric: t(`comfort.metric.${metric}`),
        low: reading(metric, extremes.low.value),
        high: reading(metric, extremes.high.value),
      });
    });
    const { currentTemp } = accessory.state;
    const own = accessory.type === 'climate' && currentTemp !== undefined;
    const facts = [
      describeState(accessory, format),
      own && reading('temp', currentTemp),
      ...ranges,
    ];
    return `- ${name} (${t(`common.type.${accessory.type}`)}): ${facts.filter(Boolean).join('; ')}`;
  }

  const byRoom = groupBy(accessories, ({ id }) => getRoomName(id) ?? t('assistant.context.noRoom'));
  const parts = [...byRoom].map(([room, own]) => [toLine(room), ...own.map(describe)].join('\n'));
  if (leftOut > 0) parts.push(t('assistant.context.leftOut', { count: leftOut }));
  return { text: parts.join('\n\n'), known };
}
