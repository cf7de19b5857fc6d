export { AutomationEditorForm } from './AutomationEditor-Form';
