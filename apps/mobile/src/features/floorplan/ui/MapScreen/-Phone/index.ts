export { MapScreenPhone } from './MapScreen-Phone';
