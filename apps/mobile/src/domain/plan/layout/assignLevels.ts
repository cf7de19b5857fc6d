import type { PlatformFloor } from '../../home/home.typings';
import { foldText } from '../../text/foldText';

const LEVEL_WORDS: [number, RegExp][] = [
  [-1, /basement|cellar|cantina|interrato/],
  [0, /ground|downstairs|main|terra|terreno|outside|outdoor|garden|esterno|giardino/],
];

/** The level of each floor, by id. One with none is read from its name, or takes the next free. */
export function assignLevels(floors: readonly PlatformFloor[]): Map<string, number> {
  const levels = new Map<string, number>();
  for (const { id, name, level } of floors) {
    const known = level ?? LEVEL_WORDS.find(([, words]) => words.test(foldText(name)))?.[0];
    if (known !== undefined) levels.set(id, Math.round(known));
  }
  const used = new Set(levels.values());
  let next = 0;
  for (const { id } of floors) {
    if (levels.has(id)) continue;
    while (used.has(next)) next++;
    levels.set(id, next++);
  }
  return levels;
}
