export { SensorHistory } from './SensorHistory';
