export { TestFields } from './TestFields';
