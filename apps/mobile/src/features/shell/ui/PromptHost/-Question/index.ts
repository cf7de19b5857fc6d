export { PromptHostQuestion } from './PromptHost-Question';
