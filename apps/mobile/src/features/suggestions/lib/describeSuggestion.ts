import type { StateChange } from '@/domain/accessory/accessory.typings';
import { BANDS } from '@/domain/comfort/comfortBands';
import type { Suggestion } from '@/domain/suggestions/suggestion.schema';
import type { Format } from '@/hooks/format/createFormat';
import { describeChange } from '@/hooks/format/describeChange';

export interface SuggestionWords {
  /** What is suggested. */
  title: string;
  /** Why. */
  grounds: string;
  /** On the button that applies it. Null if there is nothing to run. */
  action: string | null;
}

interface Names {
  room: string;
  accessory: string;
}

function describeAction(name: string, change: StateChange, format: Format): string {
  const { t } = format;
  const { on, open, locked, alarm } = change;
  if (on !== undefined && Object.keys(change).length === 1) {
    return t(on ? 'insights.action.turnOn' : 'insights.action.turnOff', { name });
  }
  if (open !== undefined)
    return t(open ? 'insights.action.open' : 'insights.action.close', { name });
  if (locked !== undefined) {
    return t(locked ? 'insights.action.lock' : 'insights.action.unlock', { name });
  }
  if (alarm === 'disarmed') return t('insights.action.disarm', { name });
  return t('insights.action.set', { name, state: describeChange(change, format) });
}

/** What will run is always worded from the action itself, never from what the AI says of it. */
export function describeSuggestion(
  { evidence, action }: Suggestion,
  { room, accessory }: Names,
  format: Format,
): SuggestionWords {
  const { t, reading } = format;
  const deed = action && describeAction(accessory, action.state, format);
  switch (evidence.rule) {
    case 'humidity': {
      const grounds = t('insights.humidity.grounds', {
        limit: reading('humidity', BANDS.humidity.max),
        duration: format.duration(evidence.lastedMs),
        value: reading('humidity', evidence.value),
      });
      return { title: t('insights.humidity.title', { room }), grounds, action: deed };
    }
    case 'air': {
      const { metric, value } = evidence;
      const grounds = t('insights.air.grounds', {
        metric: t(`comfort.metric.${metric}`),
        value: reading(metric, value),
        limit: reading(metric, BANDS[metric].max),
      });
      return { title: t('insights.air.title', { room }), grounds, action: deed };
    }
    case 'temperature': {
      const { value, band } = evidence;
      const grounds = t('insights.temperature.grounds', {
        value: reading('temp', value),
        low: format.degrees(band.min),
        high: format.degrees(band.max),
      });
      const title = t(`insights.temperature.${value < band.min ? 'cold' : 'warm'}`, { room });
      return { title, grounds, action: deed };
    }
    case 'nightLight':
      return {
        title: t('insights.nightLight.title', { name: accessory }),
        grounds: t('insights.nightLight.grounds', {
          count: evidence.nights.length,
          dates: evidence.nights.map((at) => format.date(at, 'D MMM')).join(', '),
        }),
        action: t('insights.nightLight.action'),
      };
    case 'ai':
      return {
        title: deed ?? t('insights.ai.advice'),
        grounds: evidence.text && t('insights.ai.grounds', { text: evidence.text }),
        action: deed && t('insights.ai.confirm'),
      };
  }
}
