export { MapTitle } from './MapTitle';
