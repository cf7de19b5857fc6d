export { AssistantPanel } from './AssistantPanel';
