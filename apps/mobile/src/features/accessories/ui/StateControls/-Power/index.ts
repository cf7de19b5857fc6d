export { StateControlsPower } from './StateControls-Power';
