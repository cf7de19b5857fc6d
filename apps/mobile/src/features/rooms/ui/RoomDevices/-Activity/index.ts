export { RoomDevicesActivity } from './RoomDevices-Activity';
