export { RoomDetails } from './ui/RoomDetails';
export { OverviewScreen } from './ui/OverviewScreen';
