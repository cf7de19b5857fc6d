export { OverviewScreenTitle } from './OverviewScreen-Title';
