export { MomentSheet } from './MomentSheet';
