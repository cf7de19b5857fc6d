export { RoomDetails } from './RoomDetails';
