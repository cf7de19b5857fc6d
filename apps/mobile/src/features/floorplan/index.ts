export { MapScreen } from './ui/MapScreen';
