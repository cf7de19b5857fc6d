export { RoomsScreenSearch } from './RoomsScreen-Search';
