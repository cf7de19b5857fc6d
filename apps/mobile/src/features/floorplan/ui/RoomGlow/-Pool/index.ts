export { RoomGlowPool } from './RoomGlow-Pool';
