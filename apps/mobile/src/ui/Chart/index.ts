export { Chart } from './Chart';
export { CHART_HEIGHT } from './Chart.const';
