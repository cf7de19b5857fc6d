export { RoomDetailsHeader } from './RoomDetails-Header';
