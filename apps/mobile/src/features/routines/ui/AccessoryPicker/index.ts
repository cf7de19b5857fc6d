export { AccessoryPicker } from './AccessoryPicker';
