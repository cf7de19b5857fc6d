export { RestScreen } from './RestScreen';
