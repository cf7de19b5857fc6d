export { StateControlsLock } from './StateControls-Lock';
