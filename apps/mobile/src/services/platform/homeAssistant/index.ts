export { createHomeAssistant } from './createHomeAssistant';
export { findHub } from './link/findHub';
