export { TestFieldsLimit } from './TestFields-Limit';
