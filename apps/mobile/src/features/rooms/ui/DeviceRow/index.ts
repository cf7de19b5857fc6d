export { DeviceRow } from './DeviceRow';
