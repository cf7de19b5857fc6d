export { RoomReadingsTile } from './RoomReadings-Tile';
