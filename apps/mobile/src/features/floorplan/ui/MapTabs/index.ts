export { MapTabs } from './MapTabs';
