export { KindChips } from './KindChips';
