export { AiForm } from './AiForm';
