export { ToggleTrack } from './Toggle-Track';
