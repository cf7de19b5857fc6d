export { AutomationEditor } from './AutomationEditor';
