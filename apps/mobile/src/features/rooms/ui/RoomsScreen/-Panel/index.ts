export { RoomsScreenPanel } from './RoomsScreen-Panel';
