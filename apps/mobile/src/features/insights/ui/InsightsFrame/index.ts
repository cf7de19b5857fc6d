export { InsightsFrame } from './InsightsFrame';
