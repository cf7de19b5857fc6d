export { StateControlsAlarm } from './StateControls-Alarm';
