export { RoomLabel } from './RoomLabel';
