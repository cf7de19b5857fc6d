export { AssistantGate } from './AssistantGate';
