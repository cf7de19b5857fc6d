export { HomeGlance } from './HomeGlance';
