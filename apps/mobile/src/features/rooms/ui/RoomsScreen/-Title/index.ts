export { RoomsScreenTitle } from './RoomsScreen-Title';
