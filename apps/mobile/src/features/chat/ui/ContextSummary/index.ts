export { ContextSummary } from './ContextSummary';
