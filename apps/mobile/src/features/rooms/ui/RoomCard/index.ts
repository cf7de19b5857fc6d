export { RoomCard } from './RoomCard';
