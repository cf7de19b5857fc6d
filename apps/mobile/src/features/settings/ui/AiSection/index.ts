export { AiSection } from './AiSection';
