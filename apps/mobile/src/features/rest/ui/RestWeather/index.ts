export { RestWeather } from './RestWeather';
