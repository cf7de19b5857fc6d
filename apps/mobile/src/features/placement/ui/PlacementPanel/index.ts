export { PlacementPanel } from './PlacementPanel';
