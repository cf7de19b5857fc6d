export { TabPanelMore } from './TabPanel-More';
