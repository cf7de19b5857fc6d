export { InsightsFrame } from './ui/InsightsFrame';
export { InsightsScreen } from './ui/InsightsScreen';
