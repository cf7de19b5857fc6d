export { SystemSettingsButton } from './SystemSettingsButton';
