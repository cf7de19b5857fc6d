export { Marks } from './Marks';
