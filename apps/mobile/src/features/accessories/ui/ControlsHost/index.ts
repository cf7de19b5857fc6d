export { ControlsHost } from './ControlsHost';
