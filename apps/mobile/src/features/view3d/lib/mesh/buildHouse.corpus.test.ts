import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { importText } from '@/domain/planFile/planFile.fixture';

import { buildHouse } from './buildHouse';
import { expectOpeningsInWalls, expectSoundMeshes, expectTrueFloors } from './mesh.fixture';

const folder = join(process.env.CORPUS_DIR!, 'floorplans');

it.each(readdirSync(folder).filter((name) => name.endsWith('.json')))('builds %s', (name) => {
  const { plan } = importText(readFileSync(join(folder, name), 'utf8'));
  const { storeys, slotCount } = buildHouse(plan, new Map());
  expect(storeys.flatMap(({ geometry }) => geometry.rooms)).toHaveLength(plan.rooms.length);
  for (const storey of storeys) {
    expectSoundMeshes(storey, slotCount);
    expectTrueFloors(storey);
    expectOpeningsInWalls(storey);
  }
});
