import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { deriveFloor } from '../geometry/deriveFloor';
import { deriveWallPieces } from '../geometry/deriveWallPieces';
import { isInShapes, polygonArea, totalArea } from '../geometry/polygon';
import { midpoint } from '../geometry/vector';
import { DEFAULT_HOME_SETTINGS } from '../rooms/homeSettings';
import { writeBackup } from './backupFile';
import { importText } from './planFile.fixture';

const folder = join(process.env.CORPUS_DIR!, 'floorplans');

describe.each(readdirSync(folder).filter((name) => name.endsWith('.json')))('%s', (name) => {
  const text = readFileSync(join(folder, name), 'utf8');
  const source = JSON.parse(text);
  const { plan, notes } = importText(text);
  const count = (...codes: string[]) => notes.filter(({ code }) => codes.includes(code)).length;

  it('keeps or accounts for every room and opening', () => {
    expect(plan.rooms.length + count('sliver', 'covered')).toBe(source.rooms.length);
    expect(plan.rooms.length).toBeGreaterThan(source.rooms.length * 0.8);
    const drawn = [...(source.doors ?? []), ...(source.windows ?? [])].length;
    expect(plan.openings.length + count('strayOpening')).toBe(drawn);
    expect(plan.openings.length).toBeGreaterThanOrEqual(drawn * 0.75);
  });

  it('has its openings in walls, and pieces that tile those walls', () => {
    for (const { level } of plan.floors) {
      const floor = deriveFloor(plan, level);
      expect(floor.openings).toHaveLength(
        plan.openings.filter((item) => item.floorLevel === level).length,
      );
      for (const { a, b } of floor.openings)
        expect(isInShapes(midpoint(a, b), floor.solidWalls)).toBe(true);
      const tiled = deriveWallPieces(floor).reduce(
        (sum, { outline }) => sum + polygonArea(outline),
        0,
      );
      expect(Math.abs(tiled - totalArea(floor.solidWalls))).toBeLessThanOrEqual(tiled * 0.005);
    }
  });

  it('is the same after export and import', () => {
    expect(importText(writeBackup(plan, DEFAULT_HOME_SETTINGS)).plan).toEqual(plan);
  });
});
