export { RoomDevicesGroup } from './RoomDevices-Group';
