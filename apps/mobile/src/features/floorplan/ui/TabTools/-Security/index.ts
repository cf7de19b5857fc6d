export { TabToolsSecurity } from './TabTools-Security';
