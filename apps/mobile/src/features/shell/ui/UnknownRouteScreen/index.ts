export { UnknownRouteScreen } from './UnknownRouteScreen';
