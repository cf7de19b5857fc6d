export { PlacementScreen } from './PlacementScreen';
