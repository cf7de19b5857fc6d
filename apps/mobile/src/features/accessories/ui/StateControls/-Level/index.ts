export { StateControlsLevel } from './StateControls-Level';
