export { StateControlsClimate } from './StateControls-Climate';
