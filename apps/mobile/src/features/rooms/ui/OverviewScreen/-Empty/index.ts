export { OverviewScreenEmpty } from './OverviewScreen-Empty';
