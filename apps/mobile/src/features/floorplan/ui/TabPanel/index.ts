export { TabPanel } from './TabPanel';
