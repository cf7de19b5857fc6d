import { buildHouse } from '../mesh/buildHouse';
import { Stage } from './stage';

/** The build shows in a profile's timings, where the bench reads it too. */
export function createStage(...parts: Parameters<typeof buildHouse>): Stage {
  const start = performance.now();
  const house = buildHouse(...parts);
  performance.measure('build house', { start });
  return new Stage(house);
}
