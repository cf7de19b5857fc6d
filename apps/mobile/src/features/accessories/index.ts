export { ControlsHost } from './ui/ControlsHost';
