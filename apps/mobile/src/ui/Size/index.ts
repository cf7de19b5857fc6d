export { useSize, type Size } from './useSize';
