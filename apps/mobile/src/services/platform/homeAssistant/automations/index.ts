export { createAutomations } from './createAutomations';
