export { OverviewScreenSearch } from './OverviewScreen-Search';
