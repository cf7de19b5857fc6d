export { MapButtons } from './MapButtons';
