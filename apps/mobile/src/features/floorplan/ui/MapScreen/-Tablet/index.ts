export { MapScreenTablet } from './MapScreen-Tablet';
