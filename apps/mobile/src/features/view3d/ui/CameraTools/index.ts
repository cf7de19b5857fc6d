export { CameraTools } from './CameraTools';
