import type { ImportContext, PlanImport } from './planFile.typings';
import { readPlanFile } from './readPlanFile';

export function makeContext(): ImportContext {
  let lastId = 0;
  return {
    homeId: 'home',
    platformRooms: [
      {
        id: 'cafe',
        name: 'Caffè',
        floorId: null,
        temperatureSensorId: null,
        humiditySensorId: null,
      },
    ],
    nameRoom: (position) => `Room ${position}`,
    newId: () => `id-${++lastId}`,
    now: 0,
  };
}

export function importText(text: string): PlanImport {
  const result = readPlanFile(text, makeContext());
  if ('cause' in result) throw new Error(`Refused: ${JSON.stringify(result)}`);
  return result;
}
