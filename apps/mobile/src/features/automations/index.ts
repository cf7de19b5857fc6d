export { AutomationEditor } from './ui/AutomationEditor';
export { AutomationsScreen } from './ui/AutomationsScreen';
