export { DeviceProvider } from './DeviceProvider';
export { HomeProvider } from './HomeProvider';
