import type { HomeRoom } from '@/domain/rooms/homeRooms';

export interface CardModel {
  /** A room, or a group of accessories. */
  room: HomeRoom;
  /** The accessories that a search or a filter picked. Null shows the room as usual. */
  pickedIds: string[] | null;
}

export interface OverviewSection {
  /** Unique. */
  key: string;
  /** Null where the home has only one section. */
  title: string | null;
  /** Under the title. */
  caption?: string;
  /** In order. */
  cards: CardModel[];
}

/** Whether a line is the first or the last of its section. */
export type SectionEnds = Record<'up' | 'down', boolean>;

export type OverviewLine =
  | { type: 'title'; key: string; title: string; caption?: string }
  | { type: 'cards'; key: string; cards: CardModel[]; ends: SectionEnds };

/** Flattens sections into the lines of a list, with so many cards side by side. */
export function listOverviewLines(sections: OverviewSection[], columns: number): OverviewLine[] {
  return sections.flatMap(({ key, title, caption, cards }) => {
    const lines: OverviewLine[] = title === null ? [] : [{ type: 'title', key, title, caption }];
    for (let start = 0; start < cards.length; start += columns) {
      const line = cards.slice(start, start + columns);
      const ends = { up: start === 0, down: start + columns >= cards.length };
      lines.push({ type: 'cards', key: `cards-${line[0]?.room.key}`, cards: line, ends });
    }
    return lines;
  });
}
