export { AccessoryControlsOptions } from './AccessoryControls-Options';
