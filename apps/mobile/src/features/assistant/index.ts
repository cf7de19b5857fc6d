export { AssistantPanel } from './ui/AssistantPanel';
