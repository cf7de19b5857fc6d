export { WeatherSection } from './WeatherSection';
