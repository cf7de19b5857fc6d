import { clamp } from '@/domain/geometry/vector';
import { groupEvents, type RibbonEvent, type RibbonStatus } from '@/domain/schedule/ribbonEvents';

import { getEventCaption, getEventTitle, type Wording } from './describeEvent';
import { MARKER_WIDTH, toMillis, toPoints } from './ribbonScale';

export type EventSymbol = 'automation' | 'manual' | 'calendar' | 'sunrise' | 'sunset';

/** Plain values only, so that a marker which has not changed is not drawn again. */
export interface Marker {
  /** When its first event is. */
  from: number;
  /** When its last event is. */
  to: number;
  /** Points from the start of the ribbon. */
  x: number;
  /** How many events it stands for. */
  count: number;
  /** Of the event that matters most. */
  symbol: EventSymbol;
  /** Of the same. */
  status: RibbonStatus;
  /** Over it. */
  title: string;
  /** How far left of `x` the title starts. */
  titleLead: number;
  /** What its neighbours leave. */
  titleWidth: number;
  /** Its accessible name. */
  label: string;
}

const MOST_SPOKEN = 3;
const TITLE_REACH = 56;
const TITLE_GAP = 3;
/** A little over the average of the titles' type. */
const LETTER_WIDTH = 6.4;

export const getSymbol = (event: RibbonEvent): EventSymbol =>
  event.kind === 'sun' ? event.event : event.kind;

/** What went wrong matters most, then what the user did, then what they can still change. */
function rank({ kind, status }: RibbonEvent): number {
  if (status === 'failed') return 5;
  if (status === 'skipped') return 4;
  return { manual: 3, calendar: 2, automation: 1, sun: 0 }[kind];
}

function speak(events: RibbonEvent[], wording: Wording): string {
  const listed = events
    .slice(0, MOST_SPOKEN)
    .map((event) => `${getEventTitle(event, wording)}, ${getEventCaption(event, wording)}`)
    .join('; ');
  const count = events.length - MOST_SPOKEN;
  return count > 0 ? `${listed}; ${wording.format.t('ribbon.more', { count })}` : listed;
}

export function layOutMarkers(events: RibbonEvent[], start: number, wording: Wording): Marker[] {
  const groups = groupEvents(events, toMillis(MARKER_WIDTH));
  const places = groups.map(([first]) => toPoints(first.at - start));
  let titlesEnd = -Infinity;

  return groups.map((group, index) => {
    const x = places[index] ?? 0;
    const [main = group[0], ...others] = [...group].sort(
      (a, b) => rank(b) - rank(a) || b.at - a.at,
    );
    const title =
      main.kind === 'manual' ? wording.format.t('ribbon.you') : getEventTitle(main, wording);

    // A title is centred where it can be, and slides aside where a neighbour is close.
    const left = Math.max(titlesEnd + TITLE_GAP, x - TITLE_REACH);
    const right = Math.min((x + (places[index + 1] ?? Infinity)) / 2 - TITLE_GAP, x + TITLE_REACH);
    const titleWidth = Math.min(title.length * LETTER_WIDTH + TITLE_GAP, right - left);
    const titleStart = clamp(x - titleWidth / 2, left, right - titleWidth);
    titlesEnd = titleStart + titleWidth;

    return {
      from: group[0].at,
      to: (group.at(-1) ?? main).at,
      x,
      count: group.length,
      symbol: getSymbol(main),
      status: main.status,
      title,
      titleLead: x - titleStart,
      titleWidth,
      label: speak([main, ...others], wording),
    };
  });
}
