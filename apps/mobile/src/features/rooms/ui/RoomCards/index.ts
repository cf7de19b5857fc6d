export { RoomCards } from './RoomCards';
