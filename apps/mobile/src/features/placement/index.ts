export { PlacementScreen } from './ui/PlacementScreen';
