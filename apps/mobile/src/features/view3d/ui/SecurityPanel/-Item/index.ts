export { SecurityPanelItem } from './SecurityPanel-Item';
