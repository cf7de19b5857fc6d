export { RoomCardSummary } from './RoomCard-Summary';
