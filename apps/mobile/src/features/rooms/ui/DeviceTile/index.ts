export { DeviceTile } from './DeviceTile';
