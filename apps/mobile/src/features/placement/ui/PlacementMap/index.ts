export { PlacementMap } from './PlacementMap';
