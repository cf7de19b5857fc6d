export type { EntityState, SeededHome, ServiceCall } from './seededHub.typings';
export { startSeededHub, type SeededHub, type SeededHubOptions } from './startSeededHub';
