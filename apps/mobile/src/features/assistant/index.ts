export { useAssistantStatus } from './lib/useAssistantStatus';
export { AssistantGate } from './ui/AssistantGate';
export { AssistantPanel } from './ui/AssistantPanel';
