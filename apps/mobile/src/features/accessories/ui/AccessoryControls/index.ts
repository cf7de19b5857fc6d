export { AccessoryControls } from './AccessoryControls';
