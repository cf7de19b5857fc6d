export { HouseLayers } from './HouseLayers';
