export { RoomHint } from './RoomHint';
