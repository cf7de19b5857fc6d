export { RestSection } from './RestSection';
