export { FloorSwitch } from './FloorSwitch';
