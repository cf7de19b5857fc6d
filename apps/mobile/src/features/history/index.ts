export { TREND_ICONS } from './lib/trendIcons';
export { RangeChips } from './ui/RangeChips';
export { SensorHistory } from './ui/SensorHistory';
export { SeriesChart } from './ui/SeriesChart';
