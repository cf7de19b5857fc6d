export { TabTools } from './TabTools';
