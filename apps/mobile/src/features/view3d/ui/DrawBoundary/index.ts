export { DrawBoundary } from './DrawBoundary';
