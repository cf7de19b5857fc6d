export { RoomReadings } from './RoomReadings';
