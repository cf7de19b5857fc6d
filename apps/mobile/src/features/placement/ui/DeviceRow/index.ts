export { DeviceRow, type DeviceRowProps } from './DeviceRow';
