export { RoomDetails } from './ui/RoomDetails';
