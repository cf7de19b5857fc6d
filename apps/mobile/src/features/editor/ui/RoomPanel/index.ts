export { RoomPanel } from './RoomPanel';
