export { OverviewScreenPanel } from './OverviewScreen-Panel';
