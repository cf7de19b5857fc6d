export { RoomDetailsBody } from './RoomDetails-Body';
