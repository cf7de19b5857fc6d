export { RoomsScreenEmpty } from './RoomsScreen-Empty';
