export { PreferencesScreen } from './ui/PreferencesScreen';
