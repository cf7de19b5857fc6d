export { RoomPicture } from './RoomPicture';
