export { StateControls } from './StateControls';
