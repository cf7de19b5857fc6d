export { RoomDetails } from './ui/RoomDetails';
export { RoomsScreen } from './ui/RoomsScreen';
