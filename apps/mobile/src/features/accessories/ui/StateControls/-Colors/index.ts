export { StateControlsColors } from './StateControls-Colors';
