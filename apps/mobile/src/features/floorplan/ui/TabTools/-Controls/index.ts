export { TabToolsControls } from './TabTools-Controls';
