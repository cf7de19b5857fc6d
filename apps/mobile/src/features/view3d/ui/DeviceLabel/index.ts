export { DeviceLabel } from './DeviceLabel';
