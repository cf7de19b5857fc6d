export { RoomGlow } from './RoomGlow';
