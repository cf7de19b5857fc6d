export { createRandom } from './random';
export { seedHome } from './seededHome';
export type { SeededEntity, SeededHome } from './seededHub.typings';
export { startSeededHub, type SeededHub, type SeededHubOptions } from './startSeededHub';
export { getNextState, isStormy, runStorm } from './storm';
