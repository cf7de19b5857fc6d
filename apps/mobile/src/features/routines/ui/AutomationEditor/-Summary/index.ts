export { AutomationEditorSummary } from './AutomationEditor-Summary';
