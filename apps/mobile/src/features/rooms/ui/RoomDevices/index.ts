export { RoomDevices } from './RoomDevices';
