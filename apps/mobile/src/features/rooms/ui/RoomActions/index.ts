export { RoomActions } from './RoomActions';
