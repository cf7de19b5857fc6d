export { createRandom } from './random';
export { seedHome } from './seededHome';
export type { EntityState, SeededEntity, SeededHome, ServiceCall } from './seededHub.typings';
export { startSeededHub, type SeededHub, type SeededHubOptions } from './startSeededHub';
export { getNextState, isStormy, runStorm } from './storm';
