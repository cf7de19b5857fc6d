export { TabToolsEnvironment } from './TabTools-Environment';
