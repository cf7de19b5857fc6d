export { TabPanelRooms } from './TabPanel-Rooms';
