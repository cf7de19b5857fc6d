import { foldText } from '../text/foldText';
import type { HomeRoom } from './homeRooms';

export interface SearchMatches {
  /** Rooms whose own name matches. */
  roomKeys: Set<string>;
  /** Accessories whose name matches, alone or with their room's. */
  accessoryIds: Set<string>;
}

/** Tests folded text for every word typed, in any order. */
export function createMatcher(query: string): (folded: string) => boolean {
  const words = foldText(query).split(' ');
  return (folded) => words.every((word) => folded.includes(word));
}

/** Names are folded at the first search, and kept for those that follow. */
export function createHomeSearch(rooms: readonly HomeRoom[]): (query: string) => SearchMatches {
  const buildIndex = () =>
    rooms.map(({ key, name, accessories }) => ({
      key,
      text: foldText(name),
      members: accessories.map((each) => ({ id: each.id, text: foldText(`${name} ${each.name}`) })),
    }));
  let index: ReturnType<typeof buildIndex> | undefined;

  return (query) => {
    const matches = createMatcher(query);
    const found: SearchMatches = { roomKeys: new Set(), accessoryIds: new Set() };
    for (const { key, text, members } of (index ??= buildIndex())) {
      if (matches(text)) found.roomKeys.add(key);
      for (const member of members) if (matches(member.text)) found.accessoryIds.add(member.id);
    }
    return found;
  };
}
