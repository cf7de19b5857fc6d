export { StartPrompt } from './StartPrompt';
