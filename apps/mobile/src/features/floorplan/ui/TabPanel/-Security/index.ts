export { TabPanelSecurity } from './TabPanel-Security';
