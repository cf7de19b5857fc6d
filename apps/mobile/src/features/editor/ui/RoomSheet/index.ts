export { RoomSheet, type RoomNaming } from './RoomSheet';
