export { Chart } from './Chart';
export { CHART_HEIGHT } from './Chart.const';
export type { ChartBand, ChartTick } from './Chart.typings';
